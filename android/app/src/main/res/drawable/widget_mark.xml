<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="44dp"
    android:height="44dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:pathData="@string/mark_solid_arcs"
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:pathData="@string/mark_translucent_arcs"
        android:strokeAlpha="0.35"
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:fillColor="@color/plate"
        android:pathData="@string/mark_plate" />
    <path
        android:pathData="@string/mark_utensils"
        android:strokeColor="@color/on_plate"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
</vector>

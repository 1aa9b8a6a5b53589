<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="198"
    android:viewportHeight="198">
    <group
        android:translateX="49"
        android:translateY="49">
        <path
            android:pathData="@string/mark_solid_arcs"
            android:strokeColor="@color/icon_foreground"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <path
            android:pathData="@string/mark_translucent_arcs"
            android:strokeAlpha="0.35"
            android:strokeColor="@color/icon_foreground"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <path
            android:fillColor="@color/icon_foreground"
            android:pathData="@string/mark_plate" />
        <path
            android:pathData="@string/mark_utensils"
            android:strokeColor="@color/icon_background"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
    </group>
</vector>

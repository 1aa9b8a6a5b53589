<?xml version="1.0" encoding="utf-8"?>
<!-- The splash screen requires a 288dp canvas and masks it to a 192dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="256"
    android:viewportHeight="256">
    <group
        android:translateX="78"
        android:translateY="78">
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
    </group>
</vector>

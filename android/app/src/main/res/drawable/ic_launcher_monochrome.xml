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
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <path
            android:pathData="@string/mark_translucent_arcs"
            android:strokeAlpha="0.35"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <group
            android:pivotX="50"
            android:pivotY="50"
            android:scaleX="1.4"
            android:scaleY="1.4">
            <path
                android:pathData="@string/mark_utensils"
                android:strokeColor="@android:color/white"
                android:strokeLineCap="round"
                android:strokeLineJoin="round"
                android:strokeWidth="4" />
        </group>
    </group>
</vector>

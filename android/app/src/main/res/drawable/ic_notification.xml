<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="4"
        android:translateY="4">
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

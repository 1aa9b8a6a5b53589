<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="13dp"
    android:height="13dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group
        android:translateX="-32"
        android:translateY="-32">
        <path
            android:pathData="@string/mark_utensils"
            android:strokeColor="@color/primary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
    </group>
</vector>

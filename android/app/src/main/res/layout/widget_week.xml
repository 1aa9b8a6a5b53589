<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:baselineAligned="false"
    android:orientation="horizontal">
    <LinearLayout
        style="@style/WidgetColumn"
        android:layout_marginEnd="8dp">
        <TextView
            style="@style/WidgetText.WeekHeading"
            android:text="@string/widget_week_heading" />
        <LinearLayout
            android:id="@+id/first_column"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="3"
            android:orientation="vertical" />
    </LinearLayout>
    <LinearLayout
        android:id="@+id/second_column"
        style="@style/WidgetColumn" />
</LinearLayout>

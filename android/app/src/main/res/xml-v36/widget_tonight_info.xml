<?xml version="1.0" encoding="utf-8"?>
<!-- Without not_keyguard, Android 16 offers this free widget on the lock screen. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_tonight_description"
    android:initialLayout="@layout/widget_message"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/widget_tonight_preview"
    android:previewLayout="@layout/widget_tonight"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="10800000"
    android:widgetCategory="home_screen|not_keyguard" />

<?xml version="1.0" encoding="utf-8"?>
<!-- Only hosts of lock screen widgets list the keyguard category. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_lock_screen_description"
    android:initialLayout="@layout/widget_message"
    android:minWidth="180dp"
    android:minHeight="110dp"
    android:previewLayout="@layout/widget_lock_screen"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="3"
    android:targetCellHeight="2"
    android:updatePeriodMillis="10800000"
    android:widgetCategory="keyguard" />

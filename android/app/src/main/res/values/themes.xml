<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowLightStatusBar">true</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme">
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/primary</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:timePickerDialogTheme">@style/TimePickerDialogTheme</item>
        <item name="android:windowBackground">@color/background</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/background</item>
        <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>

    <style name="TimePickerDialogTheme" parent="Theme.AppCompat.DayNight.Dialog">
        <item name="colorAccent">@color/primary</item>
        <item name="android:timePickerStyle">@style/TimePicker</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
        <item name="android:windowClipToOutline">true</item>
    </style>

    <style name="BaseTimePicker" parent="android:Widget.Material.Light.TimePicker" />

    <style name="TimePicker" parent="BaseTimePicker">
        <item name="android:headerBackground">@color/time_picker_header</item>
        <item name="android:numbersBackgroundColor">@color/surface_muted</item>
        <item name="android:numbersSelectorColor">@color/primary</item>
    </style>
</resources>

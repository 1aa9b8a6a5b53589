<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="BaseTimePicker" parent="android:Widget.Material.TimePicker" />
</resources>

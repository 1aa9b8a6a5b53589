<?xml version="1.0" encoding="utf-8"?>
<!-- Widget hosts ignore bundled fonts, so these styles use the system serif and sans-serif. -->
<resources>
    <style name="WidgetRoot">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:paddingBottom">12dp</item>
        <item name="android:paddingEnd">16dp</item>
        <item name="android:paddingStart">16dp</item>
        <item name="android:paddingTop">12dp</item>
    </style>

    <style name="WidgetText">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text_primary</item>
    </style>

    <style name="WidgetText.Overline">
        <item name="android:letterSpacing">0.05</item>
        <item name="android:textAllCaps">true</item>
        <item name="android:textColor">@color/primary</item>
        <item name="android:textSize">12sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Title">
        <item name="android:fontFamily">serif</item>
        <item name="android:maxLines">2</item>
        <item name="android:textSize">17sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Symbol">
        <item name="android:autoSizeMaxTextSize">40dp</item>
        <item name="android:autoSizeMinTextSize">12dp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:ellipsize">none</item>
        <item name="android:fontFamily">serif</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:textColor">@color/primary</item>
        <item name="android:textSize">32dp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Detail">
        <item name="android:textColor">@color/text_secondary</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetText.Detail.Had">
        <item name="android:drawablePadding">4dp</item>
        <item name="android:drawableStart">@drawable/widget_check</item>
        <item name="android:textColor">@color/success</item>
    </style>

    <style name="WidgetText.WeekHeading">
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:fontFamily">serif</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:textColor">@color/primary</item>
        <item name="android:textSize">16sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Overline.Weekday">
        <item name="android:layout_width">40sp</item>
        <item name="android:textColor">@color/text_secondary</item>
    </style>

    <style name="WidgetText.Overline.Weekday.Today">
        <item name="android:textColor">@color/primary</item>
    </style>

    <style name="WidgetText.Summary">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textSize">14sp</item>
    </style>

    <style name="WidgetText.Summary.Had">
        <item name="android:drawableEnd">@drawable/widget_check</item>
        <item name="android:drawablePadding">4dp</item>
        <item name="android:textColor">@color/success</item>
    </style>

    <style name="WidgetColumn">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:layout_weight">1</item>
        <item name="android:orientation">vertical</item>
    </style>

    <style name="WidgetRow">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:baselineAligned">false</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:orientation">horizontal</item>
    </style>
</resources>

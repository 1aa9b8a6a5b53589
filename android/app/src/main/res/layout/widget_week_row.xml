<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetRow">
    <TextView
        android:id="@+id/weekday"
        style="@style/WidgetText.Overline.Weekday" />
    <TextView
        android:id="@+id/weekday_today"
        style="@style/WidgetText.Overline.Weekday.Today" />
    <TextView
        android:id="@+id/summary"
        style="@style/WidgetText.Summary" />
    <TextView
        android:id="@+id/summary_had"
        style="@style/WidgetText.Summary.Had" />
</LinearLayout>

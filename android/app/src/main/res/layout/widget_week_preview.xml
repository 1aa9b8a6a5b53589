<?xml version="1.0" encoding="utf-8"?>
<!-- The gallery runs no code, so this repeats widget_week with sample rows. -->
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
        <LinearLayout style="@style/WidgetRow">
            <TextView
                style="@style/WidgetText.Overline.Weekday.Today"
                android:text="@string/preview_tuesday" />
            <TextView
                style="@style/WidgetText.Summary.Had"
                android:text="@string/preview_tuesday_dinner" />
        </LinearLayout>
        <LinearLayout style="@style/WidgetRow">
            <TextView
                style="@style/WidgetText.Overline.Weekday"
                android:text="@string/preview_wednesday" />
            <TextView
                style="@style/WidgetText.Summary"
                android:text="@string/preview_wednesday_dinner" />
        </LinearLayout>
        <LinearLayout style="@style/WidgetRow">
            <TextView
                style="@style/WidgetText.Overline.Weekday"
                android:text="@string/preview_thursday" />
            <TextView
                style="@style/WidgetText.Summary"
                android:text="@string/preview_thursday_dinner" />
        </LinearLayout>
    </LinearLayout>
    <LinearLayout style="@style/WidgetColumn">
        <LinearLayout style="@style/WidgetRow">
            <TextView
                style="@style/WidgetText.Overline.Weekday"
                android:text="@string/preview_friday" />
            <TextView
                style="@style/WidgetText.Summary"
                android:text="@string/preview_friday_dinner" />
        </LinearLayout>
        <LinearLayout style="@style/WidgetRow">
            <TextView
                style="@style/WidgetText.Overline.Weekday"
                android:text="@string/preview_saturday" />
            <TextView
                style="@style/WidgetText.Summary"
                android:text="@string/preview_saturday_dinner" />
        </LinearLayout>
        <LinearLayout style="@style/WidgetRow">
            <TextView
                style="@style/WidgetText.Overline.Weekday"
                android:text="@string/preview_sunday" />
            <TextView
                style="@style/WidgetText.Summary"
                android:text="@string/preview_sunday_dinner" />
        </LinearLayout>
        <LinearLayout style="@style/WidgetRow">
            <TextView
                style="@style/WidgetText.Overline.Weekday"
                android:text="@string/preview_monday" />
            <TextView
                style="@style/WidgetText.Summary"
                android:text="@string/preview_monday_dinner" />
        </LinearLayout>
    </LinearLayout>
</LinearLayout>

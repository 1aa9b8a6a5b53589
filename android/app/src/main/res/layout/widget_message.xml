<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:gravity="center"
    android:orientation="vertical"
    android:paddingEnd="6dp"
    android:paddingStart="6dp">
    <ImageView
        android:layout_width="44dp"
        android:layout_height="44dp"
        android:layout_marginBottom="4dp"
        android:importantForAccessibility="no"
        android:src="@drawable/widget_mark" />
    <TextView
        android:id="@+id/title"
        style="@style/WidgetText.Title"
        android:gravity="center"
        android:text="@string/widget_open_app"
        android:textSize="16sp" />
    <TextView
        android:id="@+id/detail"
        style="@style/WidgetText.Detail"
        android:gravity="center"
        android:maxLines="2"
        android:visibility="gone" />
</LinearLayout>

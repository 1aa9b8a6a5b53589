<?xml version="1.0" encoding="utf-8"?>
<!-- Also the gallery preview. buildTonightViews replaces the sample text. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:orientation="vertical">
    <TextView
        style="@style/WidgetText.Overline"
        android:text="@string/widget_tonight_heading" />
    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1">
        <TextView
            android:id="@+id/symbol"
            style="@style/WidgetText.Symbol"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:gravity="start|center_vertical"
            android:text="@string/preview_symbol" />
        <ImageView
            android:id="@+id/mark"
            android:layout_width="44dp"
            android:layout_height="match_parent"
            android:visibility="gone"
            android:importantForAccessibility="no"
            android:src="@drawable/widget_mark" />
    </FrameLayout>
    <TextView
        android:id="@+id/title"
        style="@style/WidgetText.Title"
        android:text="@string/preview_title" />
    <TextView
        android:id="@+id/detail"
        style="@style/WidgetText.Detail"
        android:text="@string/preview_detail" />
    <TextView
        android:id="@+id/detail_had"
        style="@style/WidgetText.Detail.Had"
        android:visibility="gone" />
</LinearLayout>

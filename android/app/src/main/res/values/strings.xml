<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Dinnerwheel</string>

    <!-- Widget gallery -->
    <string name="widget_tonight_label">Tonight</string>
    <string name="widget_tonight_description">See what’s for dinner tonight.</string>
    <string name="widget_week_label">This Week</string>
    <string name="widget_week_description">All seven nights, planned and eaten. Needs Dinnerwheel Pro.</string>
    <string name="widget_lock_screen_label">Tonight on the lock screen</string>
    <string name="widget_lock_screen_description">Tonight’s dinner without unlocking. Needs Dinnerwheel Pro.</string>

    <!-- Widget content -->
    <string name="widget_tonight_heading">Tonight</string>
    <string name="widget_week_heading">This week</string>
    <string name="widget_open_app">Open Dinnerwheel</string>
    <string name="widget_upgrade">Upgrade to use</string>
    <string name="widget_upgrade_week">All seven nights with Dinnerwheel Pro</string>

    <!-- Screen reader text for a week row. The arguments are the weekday and the dinner. -->
    <string name="widget_row_had">%1$s, had %2$s</string>
    <string name="widget_row_planned">%1$s, %2$s</string>
    <string name="widget_row_open">%1$s, nothing planned</string>
</resources>

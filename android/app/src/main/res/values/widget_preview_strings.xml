<?xml version="1.0" encoding="utf-8"?>
<!-- Sample content for the widget gallery. -->
<resources>
    <string name="preview_symbol">🌮</string>
    <string name="preview_title">Fish tacos</string>
    <string name="preview_detail">20 days</string>

    <string name="preview_tuesday">Tue</string>
    <string name="preview_tuesday_dinner">Fish tacos</string>
    <string name="preview_wednesday">Wed</string>
    <string name="preview_wednesday_dinner">Curry</string>
    <string name="preview_thursday">Thu</string>
    <string name="preview_thursday_dinner">Omelettes</string>
    <string name="preview_friday">Fri</string>
    <string name="preview_friday_dinner">Pizza</string>
    <string name="preview_saturday">Sat</string>
    <string name="preview_saturday_dinner">Out</string>
    <string name="preview_sunday">Sun</string>
    <string name="preview_sunday_dinner">Roast chicken</string>
    <string name="preview_monday">Mon</string>
    <string name="preview_monday_dinner">Chili</string>
</resources>

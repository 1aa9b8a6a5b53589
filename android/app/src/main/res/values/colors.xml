<?xml version="1.0" encoding="utf-8"?>
<!-- Values from theme/colors.ts. -->
<resources>
    <color name="background">#FBF7F1</color>
    <color name="surface">#FFFFFF</color>
    <color name="surface_muted">#F3ECE2</color>
    <color name="text_primary">#221813</color>
    <color name="text_secondary">#6B5E55</color>
    <color name="primary">#B5481F</color>
    <color name="success">#476A39</color>
    <color name="plate">#FFFFFF</color>
    <color name="on_plate">#B5481F</color>

    <color name="time_picker_header">#B5481F</color>

    <!-- The launcher icon has no dark variant. -->
    <color name="icon_background">#B5481F</color>
    <color name="icon_foreground">#FBF7F1</color>
</resources>

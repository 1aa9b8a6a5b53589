<?xml version="1.0" encoding="utf-8"?>
<!-- Values from theme/colors.ts. -->
<resources>
    <color name="background">#17120F</color>
    <color name="surface">#241D19</color>
    <color name="surface_muted">#312823</color>
    <color name="text_primary">#F7F0E8</color>
    <color name="text_secondary">#BBADA2</color>
    <color name="primary">#F29066</color>
    <color name="success">#A3C78F</color>
    <color name="plate">#EFE6DA</color>
    <color name="on_plate">#9C3D19</color>

    <color name="time_picker_header">#3C2419</color>
</resources>

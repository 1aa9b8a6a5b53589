<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/app-icon.svg, in a 100 by 100 viewport. -->
<resources>
    <string name="mark_solid_arcs" translatable="false">M56.88 6.54A44 44 0 0 1 79.69 17.52M88.27 28.29A44 44 0 0 1 93.9 52.96M90.84 66.38A44 44 0 0 1 75.06 86.17M62.65 92.14A44 44 0 0 1 37.35 92.14M24.94 86.17A44 44 0 0 1 9.16 66.38</string>
    <string name="mark_translucent_arcs" translatable="false">M6.1 52.96A44 44 0 0 1 11.73 28.29M20.31 17.52A44 44 0 0 1 43.12 6.54</string>
    <string name="mark_plate" translatable="false">M19 50A31 31 0 0 1 81 50A31 31 0 0 1 19 50Z</string>
    <string name="mark_utensils" translatable="false">M36.5 35V45.5A3 3 0 0 0 39.5 48.5H45.5A3 3 0 0 0 48.5 45.5V35M42.5 35V65M63.5 65V35A7.5 7.5 0 0 0 56 42.5V51.5A3 3 0 0 0 59 54.5H63.5</string>
</resources>

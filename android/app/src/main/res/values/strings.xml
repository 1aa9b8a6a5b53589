<resources>
    <string name="app_name">Dinnerwheel</string>
</resources>

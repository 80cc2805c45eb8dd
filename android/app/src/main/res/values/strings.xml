<resources>
    <string name="app_name">Firn</string>
</resources>

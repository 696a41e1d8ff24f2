<resources>
    <string name="app_name">Cloche</string>
</resources>

<resources>
    <string name="app_name">Brimful</string>
</resources>

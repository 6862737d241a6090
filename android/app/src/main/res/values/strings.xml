<resources>
    <string name="app_name">Dawnrun</string>
</resources>

<resources>
    <string name="app_name">Tillwell</string>
</resources>

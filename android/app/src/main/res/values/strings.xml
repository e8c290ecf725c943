<resources>
    <string name="app_name">Gustline</string>
</resources>

<resources>
    <string name="app_name">Suiteday</string>
</resources>

<resources>
    <string name="app_name">Sklyanka</string>
</resources>

<resources>
    <string name="app_name">Склянка</string>
</resources>

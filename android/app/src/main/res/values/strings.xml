<resources>
    <string name="app_name">Saylight</string>
</resources>

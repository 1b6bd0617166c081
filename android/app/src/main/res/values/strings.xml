<resources>
    <string name="app_name">Setmark</string>
</resources>

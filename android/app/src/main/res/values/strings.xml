<resources>
    <string name="app_name">Glitch Camera</string>
</resources>

<resources>
    <string name="app_name">GlitchCamera</string>
</resources>

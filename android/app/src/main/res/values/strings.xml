<resources>
    <string name="app_name">SofaJury</string>
</resources>

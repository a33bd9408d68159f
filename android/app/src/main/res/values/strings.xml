<resources>
    <string name="app_name">Sofa Jury</string>
</resources>

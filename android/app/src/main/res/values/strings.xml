<resources>
    <string name="app_name">Tallyfold</string>
</resources>

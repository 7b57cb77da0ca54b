<resources>
    <string name="app_name" translatable="false">Tallyfold</string>
    <string name="share_import_failed">A shared file couldn’t be opened. Try sharing it again.</string>
</resources>

<resources>
    <string name="app_name">Vestline</string>
</resources>

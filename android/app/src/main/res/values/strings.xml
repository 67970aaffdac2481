<resources>
    <string name="app_name" translatable="false">Vestline</string>
    <string name="channel_alarm">Alarms</string>
    <string name="channel_updates">Vest and network updates</string>
    <string name="channel_status">Protection status</string>
</resources>

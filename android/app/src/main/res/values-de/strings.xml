<resources>
    <string name="channel_alarm">Alarme</string>
    <string name="channel_updates">Meldungen zu Weste und Helfern</string>
    <string name="channel_status">Schutzstatus</string>
</resources>

<resources>
    <string name="channel_alarm">Alarmes</string>
    <string name="channel_updates">Nouvelles du gilet et du réseau</string>
    <string name="channel_status">État de la protection</string>
</resources>

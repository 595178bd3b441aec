<resources>
    <string name="app_name">Karaoke Request</string>
</resources>

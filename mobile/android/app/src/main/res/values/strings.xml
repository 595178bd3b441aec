<resources>
    <string name="app_name">KaraokeRequest</string>
</resources>

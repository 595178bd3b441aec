<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The launch screen: from Android 12 on, the system draws the icon on it. -->
        <item name="android:windowBackground">@color/ground</item>
        <!-- The time picker and the text cursor. -->
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>

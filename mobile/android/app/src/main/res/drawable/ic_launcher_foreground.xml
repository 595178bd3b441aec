<!-- The microphone of web/public/icon.svg, inside the 66 dp that no launcher's mask cuts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:fillColor="#ffa028"
            android:pathData="M25,18a7,7 0,0 1,14 0v13a7,7 0,0 1,-14 0z" />
        <path
            android:pathData="M18,30a14,14 0,0 0,28 0M32,44v9M25,53h14"
            android:strokeColor="#f4efe6"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>

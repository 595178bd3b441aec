<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M8.5,5.5 a3.5,3.5 0 0 1 7,0 v6 a3.5,3.5 0 0 1 -7,0 z" />
    <path
        android:pathData="M5.5,11 a6.5,6.5 0 0 0 13,0 M12,17.5 v4 M8.5,21.5 h7"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
</vector>

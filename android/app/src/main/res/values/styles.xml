<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The system's launch screen draws the launcher icon on this color. -->
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowSplashScreenBackground">@color/background</item>
        <!-- The text cursor and selection handles. -->
        <item name="colorAccent">@color/primary</item>
        <!-- Inputs draw their own outline, and AppCompat's underline can crash React Native. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>
</resources>

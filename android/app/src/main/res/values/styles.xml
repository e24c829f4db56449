<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the date dialog, the text cursor and the selection handles. -->
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/header</item>
        <item name="colorPrimaryDark">@color/header</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/header</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

</resources>

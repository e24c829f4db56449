<resources>

    <!-- From Android 12 the system draws the launch screen from these attributes. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_icon</item>
        <item name="android:windowSplashScreenBackground">@color/header</item>
    </style>

</resources>

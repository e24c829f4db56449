<?xml version="1.0" encoding="utf-8"?>
<!-- The system shows only the central two thirds of this drawable. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/launch_logo"
    android:inset="16.67%" />

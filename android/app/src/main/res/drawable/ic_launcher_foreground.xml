<?xml version="1.0" encoding="utf-8"?>
<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.5625" android:scaleY="0.5625" android:translateX="27" android:translateY="27">
        <path android:fillColor="#FFFFFF" android:pathData="M48 30a29 29 0 0 1 0 58H23a4 4 0 0 1-4-4V59a29 29 0 0 1 29-29ZM36 49.5a3.5 3.5 0 0 0 0 7h24a3.5 3.5 0 0 0 0-7ZM36 62.5a3.5 3.5 0 0 0 0 7h14a3.5 3.5 0 0 0 0-7Z" />
        <path android:fillColor="#FFD23F" android:pathData="M14.48 38.76A3.5 3.5 0 0 1 11.41 45.05L3.32 41.1A3.5 3.5 0 0 1 6.39 34.81ZM30.3 24.07A3.5 3.5 0 0 1 24.36 27.78L19.6 20.15A3.5 3.5 0 0 1 25.53 16.44ZM51.5 20A3.5 3.5 0 0 1 44.5 20L44.5 11A3.5 3.5 0 0 1 51.5 11ZM71.64 27.78A3.5 3.5 0 0 1 65.7 24.07L70.47 16.44A3.5 3.5 0 0 1 76.4 20.15ZM84.59 45.05A3.5 3.5 0 0 1 81.52 38.76L89.61 34.81A3.5 3.5 0 0 1 92.68 41.1Z" />
    </group>
</vector>

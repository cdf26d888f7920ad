<?xml version="1.0" encoding="utf-8"?>
<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0 0H108V108H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="radial"
                android:centerX="54"
                android:centerY="46.8"
                android:gradientRadius="44.64"
                android:startColor="#2F8BFF"
                android:endColor="#0060DF" />
        </aapt:attr>
    </path>
</vector>

<?xml version="1.0" encoding="utf-8"?>
<!-- The paths are those of src/assets/mark.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.25"
        android:scaleY="0.25"
        android:translateX="0"
        android:translateY="0">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M11 88.5V41A37 37 0 0 1 85 41V88.5A3.5 3.5 0 0 1 78 88.5V41A30 30 0 0 0 18 41V88.5A3.5 3.5 0 0 1 11 88.5Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M48 25A4 4 0 0 1 52 29V31.5C58.6 33.2 62 38.6 62.4 46.5C62.9 56.5 64.4 62.2 69 66.6C71.2 68.7 70 72 67 72H29C26 72 24.8 68.7 27 66.6C31.6 62.2 33.1 56.5 33.6 46.5C34 38.6 37.4 33.2 44 31.5V29A4 4 0 0 1 48 25Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M41 76H55A7 7 0 0 1 41 76Z" />
    </group>
</vector>

<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path
            android:fillColor="#4F46E5"
            android:fillType="evenOdd"
            android:pathData="M18,0h28a18,18 0,0 1,18 18v28a18,18 0,0 1,-18 18h-28a18,18 0,0 1,-18 -18v-28a18,18 0,0 1,18 -18z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M16,51V29a16,16 0,0 1,32 0v22h-7v-3a9,9 0,0 0,-18 0v3zM26.5,30a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0z" />
    </group>
</vector>

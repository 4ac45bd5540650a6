<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M16,51V29a16,16 0,0 1,32 0v22h-7v-3a9,9 0,0 0,-18 0v3zM26.5,30a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0z" />
    </group>
</vector>

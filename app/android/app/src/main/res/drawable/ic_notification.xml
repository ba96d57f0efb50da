<?xml version="1.0" encoding="utf-8"?>
<!-- The bubble of web/icon.svg with its tick cut out, since Android uses only the outline. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <group android:translateX="-10" android:translateY="-10">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M19,16 h26 a6,6 0,0 1,6 6 v15 a6,6 0,0 1,-6 6 H30 l-9,8 v-8 h-2 a6,6 0,0 1,-6 -6 V22 a6,6 0,0 1,6 -6 z M25.28,28.46 L29.81,32.24 L38.52,22.65 a2,2 0,0 1,2.96 2.7 L31.48,36.35 a2,2 0,0 1,-2.76 0.19 L22.72,31.54 a2,2 0,0 1,2.56 -3.08 z" />
    </group>
</vector>

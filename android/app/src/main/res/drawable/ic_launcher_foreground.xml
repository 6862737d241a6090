<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="176"
    android:viewportHeight="176">
    <group android:translateX="40" android:translateY="40">
        <path android:fillColor="#F5C451" android:pathData="M24 60a24 24 0 0 1 48 0z" />
        <path
            android:pathData="M48 26V16M28.5 32.1l-5.7-8.2M67.5 32.1l5.7-8.2M16 48.4L6.7 45M80 48.4l9.3-3.4M14 69h68M34 80h28"
            android:strokeColor="#F5C451"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
    </group>
</vector>

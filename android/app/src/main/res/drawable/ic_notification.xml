<!-- The mark of assets/images/logo.svg. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="-12"
        android:translateY="-12">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M48,15 a27,27 0 0 1 27,27 c0,15 -14,28 -24.4,38 a3.8,3.8 0 0 1 -5.2,0 C35,70 21,57 21,42 a27,27 0 0 1 27,-27 z M48,24 L53.27,29.27 L60.73,29.27 L60.73,36.73 L66,42 L60.73,47.27 L60.73,54.73 L53.27,54.73 L48,60 L42.73,54.73 L35.27,54.73 L35.27,47.27 L30,42 L35.27,36.73 L35.27,29.27 L42.73,29.27 z" />
    </group>
</vector>

<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="#DD2476"
        android:startColor="#E65C00" />
</shape>

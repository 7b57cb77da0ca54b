<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M39,31h22l10,10v36l-4.25,-3.5l-4.25,3.5l-4.25,-3.5l-4.25,3.5l-4.25,-3.5l-4.25,3.5l-4.25,-3.5l-4.25,3.5v-44a2,2 0 0 1 2,-2zM44,39h10a1.5,1.5 0 0 1 0,3h-10a1.5,1.5 0 0 1 0,-3zM44,46h20a1.5,1.5 0 0 1 0,3h-20a1.5,1.5 0 0 1 0,-3zM45.7,61.7a1.7,1.7 0 0 1 2.4,-2.4l3.7,3.7l8.3,-8.3a1.7,1.7 0 0 1 2.4,2.4l-9.5,9.5a1.7,1.7 0 0 1 -2.4,0z" />
    <path
        android:fillColor="#5FD4C2"
        android:pathData="M61,31l10,10h-8a2,2 0 0 1 -2,-2z" />
</vector>

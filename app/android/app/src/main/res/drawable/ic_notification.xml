<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
  <path
      android:pathData="M13,35h15a5.5,5.5 0 0 0 0,-11h-8a5.5,5.5 0 0 1 0,-11h10"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="4" />
  <path
      android:fillColor="#FFFFFF"
      android:pathData="M9,35a4,4 0 1 0 8,0a4,4 0 1 0 -8,0" />
  <path
      android:pathData="M31,13a4,4 0 1 0 8,0a4,4 0 1 0 -8,0"
      android:strokeColor="#FFFFFF"
      android:strokeWidth="3" />
</vector>

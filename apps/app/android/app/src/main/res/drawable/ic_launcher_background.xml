<!-- Drawn by scripts/draw-icons.ts -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="1" android:viewportHeight="1">
  <path android:fillColor="#B4400F" android:pathData="M0 0H1V1H0Z" />
</vector>

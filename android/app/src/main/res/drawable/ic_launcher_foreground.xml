<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#7a2f20" android:pathData="M31.46 45.99h4.46v23.21h-4.46zM38.23 43.75h4.46v27.71h-4.46zM45.00 50.11h4.46v14.98h-4.46zM51.77 50.86h4.46v13.48h-4.46zM58.54 38.88h4.46v37.44h-4.46zM65.30 41.13h4.46v32.95h-4.46zM72.07 39.63h4.46v35.94h-4.46z" />
    <path android:fillColor="#ff5a3a" android:pathData="M31.46 51.24h4.46v12.73h-4.46zM38.23 49.74h4.46v15.72h-4.46zM45.00 56.10h4.46v3.00h-4.46zM51.77 56.10h4.46v3.00h-4.46zM58.54 45.99h4.46v23.21h-4.46zM65.30 47.49h4.46v20.22h-4.46zM72.07 46.74h4.46v21.72h-4.46z" />
    <path android:fillColor="#ffb938" android:pathData="M56.81 30.24h7.92l-3.96 6.48z" />
</vector>

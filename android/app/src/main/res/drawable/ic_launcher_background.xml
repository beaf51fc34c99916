<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient android:angle="315" android:endColor="#0272AD" android:startColor="#6462AC" />
</shape>

<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
    <!-- The view that receives switch keys fills the screen, and would tint it while focused. -->
    <item name="android:defaultFocusHighlightEnabled" tools:targetApi="26">false</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/page_background</item>
    <item name="colorAccent">@color/colorPrimary</item>
    <item name="colorPrimary">@color/colorPrimary</item>
  </style>
  <style name="Theme.App.SplashScreen" parent="AppTheme">
    <item name="android:windowBackground">@drawable/splashscreen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page_background</item>
  </style>
</resources>

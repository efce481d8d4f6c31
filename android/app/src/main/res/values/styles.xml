<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/ink</item>
        <item name="android:statusBarColor">@color/ink</item>
        <item name="android:navigationBarColor">@color/ink</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/ink</item>
        <item name="colorAccent">@color/terracotta</item>
    </style>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/card"
    android:orientation="vertical"
    android:paddingHorizontal="16dp"
    android:paddingVertical="@dimen/widget_vertical_padding">

    <TextView
        android:id="@+id/widget_heading"
        style="@style/WidgetText"
        android:text="@string/app_name"
        android:textColor="@color/brand"
        android:textStyle="bold" />

    <LinearLayout
        android:id="@+id/widget_rows"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical" />

    <TextView
        android:id="@+id/widget_footer"
        style="@style/WidgetText"
        android:text="@string/widget_no_snapshot"
        android:textColor="@color/secondary_text" />
</LinearLayout>

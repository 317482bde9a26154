<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_vertical"
    android:orientation="horizontal">

    <ImageView
        android:id="@+id/widget_row_dot"
        android:layout_width="8dp"
        android:layout_height="8dp"
        android:layout_marginEnd="8dp"
        android:importantForAccessibility="no"
        android:src="@drawable/widget_dot" />

    <TextView
        android:id="@+id/widget_row_title"
        style="@style/WidgetText"
        android:layout_width="0dp"
        android:layout_weight="1"
        android:fontFamily="sans-serif-medium" />

    <TextView
        android:id="@+id/widget_row_detail"
        style="@style/WidgetText.Detail" />

    <TextView
        android:id="@+id/widget_row_overdue_detail"
        style="@style/WidgetText.Detail"
        android:textColor="@color/danger_text" />
</LinearLayout>

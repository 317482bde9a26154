<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="widget_line_height">21sp</dimen>
    <dimen name="widget_vertical_padding">12dp</dimen>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Coatpeg</string>
    <string name="share_in_progress">Sending to Coatpeg…</string>
    <string name="share_failed">This letter couldn’t be saved. Free some space and try again.</string>
    <string name="widget_name">What’s due</string>
    <string name="widget_description">The next school jobs for all your children, with late ones first.</string>
    <string name="widget_no_snapshot">Open Coatpeg to see what’s due.</string>
</resources>

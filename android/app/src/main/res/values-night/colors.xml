<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#A5B4FC</color>
    <color name="card_background">#1E293B</color>
    <color name="danger_text">#FB8C8C</color>
    <color name="primary_text">#F8FAFC</color>
    <color name="screen_background">#0F172A</color>
    <color name="secondary_text">#A3B1C6</color>
</resources>

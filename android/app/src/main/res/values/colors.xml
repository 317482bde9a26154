<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#4F46E5</color>
    <color name="card_background">#FFFFFF</color>
    <color name="danger_text">#D11F1F</color>
    <color name="primary_text">#1E293B</color>
    <color name="screen_background">#FAFAFF</color>
    <color name="secondary_text">#5B6B82</color>
</resources>

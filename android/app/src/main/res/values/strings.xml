<resources>
    <string name="app_name">Coatpeg</string>
</resources>

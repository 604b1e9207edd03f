<resources>
    <string name="app_name">千秋</string>
</resources>

<resources>
    <string name="app_name">Qianqiu</string>
</resources>

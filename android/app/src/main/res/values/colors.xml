<resources>
    <color name="app_background">#F6F1E7</color>
    <color name="app_accent">#B23A2B</color>
    <color name="ic_launcher_background">#B23A2B</color>
</resources>

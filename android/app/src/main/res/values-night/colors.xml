<resources>
    <color name="app_background">#15161A</color>
    <color name="app_accent">#E8806B</color>
</resources>

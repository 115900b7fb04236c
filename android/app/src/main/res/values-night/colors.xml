<resources>
    <color name="app_accent">#62C268</color>
    <color name="app_background">#000000</color>
</resources>

<resources>
    <color name="app_accent">#1B6E2D</color>
    <color name="app_background">#FFFFFF</color>
    <color name="ic_launcher_background">#62C268</color>
</resources>

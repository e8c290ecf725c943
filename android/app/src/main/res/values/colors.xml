<resources>
    <color name="launch_background">#06121A</color>
    <color name="window_background">#F1F5F7</color>
    <color name="primary">#006B7D</color>
</resources>

<resources>
    <color name="window_background">#06121A</color>
    <color name="primary">#55D5E6</color>
</resources>

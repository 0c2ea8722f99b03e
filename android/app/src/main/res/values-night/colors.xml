<resources>
    <color name="window_background">#0A0E1A</color>
    <color name="accent">#34D399</color>
    <bool name="is_light_theme">false</bool>
</resources>

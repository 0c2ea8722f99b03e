<resources>
    <color name="window_background">#FAFAFA</color>
    <color name="accent">#05684C</color>
    <bool name="is_light_theme">true</bool>
</resources>

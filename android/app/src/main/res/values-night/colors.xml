<resources>
    <color name="window_background">#1A1A1A</color>
</resources>

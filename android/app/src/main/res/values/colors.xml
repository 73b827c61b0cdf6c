<resources>
    <color name="brand">#3A944E</color>
    <color name="window_background">#FFFFFF</color>
    <color name="bootsplash_background">#3a944e</color>
</resources>

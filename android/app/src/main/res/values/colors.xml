<resources>
    <color name="icon_background">#130c09</color>
    <color name="surface">#f8f6f1</color>
    <color name="accent">#c22d14</color>
</resources>

<resources>
    <color name="surface">#130c09</color>
    <color name="accent">#ff5a3a</color>
</resources>

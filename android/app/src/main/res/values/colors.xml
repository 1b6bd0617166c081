<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent">#25696B</color>
</resources>

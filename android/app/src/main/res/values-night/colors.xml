<resources>
    <color name="page">#000000</color>
    <color name="accent">#6FB7B9</color>
</resources>

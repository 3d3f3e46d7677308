<resources>
    <color name="brand">#006A67</color>
    <color name="accent">#006A67</color>
    <color name="canvas">#F1F4F3</color>
</resources>

<resources>
    <color name="accent">#7FD6D1</color>
    <color name="canvas">#0E1413</color>
</resources>

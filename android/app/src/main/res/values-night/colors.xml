<resources>
    <color name="accent">#5FD4C2</color>
    <color name="background">#0C1413</color>
</resources>

<resources>
    <color name="brand">#0B4F49</color>
    <color name="accent">#0B6259</color>
    <color name="background">#F5F7F7</color>
</resources>

<resources>
    <color name="ground">#faf5ec</color>
    <color name="accent">#874500</color>
    <color name="icon_well">#17110a</color>
</resources>

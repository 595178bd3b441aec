<resources>
    <color name="ground">#12100d</color>
    <color name="accent">#ffab42</color>
</resources>

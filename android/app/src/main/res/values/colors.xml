<resources>
    <color name="ground">#071411</color>
    <color name="lamp">#FFBE45</color>
</resources>

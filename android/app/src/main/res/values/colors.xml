<resources>
    <color name="background">#F6F4FA</color>
    <color name="primary">#5B3DC4</color>
    <color name="splash_background">#3F2799</color>
</resources>

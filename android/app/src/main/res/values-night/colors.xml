<resources>
    <color name="background">#14111F</color>
    <color name="primary">#B9A5FF</color>
</resources>

<resources>
    <color name="background">#1C1C1E</color>
    <color name="primary">#0A6CF0</color>
</resources>

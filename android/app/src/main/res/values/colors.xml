<resources>
    <color name="background">#F2F2F7</color>
    <color name="primary">#0060DF</color>
</resources>

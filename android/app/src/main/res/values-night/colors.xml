<!-- These match the dark palette in src/Config/theme.js. -->
<resources>
    <color name="header">#14273D</color>
    <color name="primary">#64B5F6</color>
</resources>

<!-- These match the light palette in src/Config/theme.js. -->
<resources>
    <color name="header">#1976D2</color>
    <color name="primary">#1976D2</color>
</resources>

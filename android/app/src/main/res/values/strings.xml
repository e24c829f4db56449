<resources>
    <string name="app_name">Hanpucho</string>
</resources>

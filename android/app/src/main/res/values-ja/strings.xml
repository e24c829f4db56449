<resources>
    <string name="app_name">はんぷ帳</string>
</resources>

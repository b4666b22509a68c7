<resources>
    <string name="app_name">Houma</string>
</resources>

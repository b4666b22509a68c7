<resources>
    <string name="app_name">حومة</string>
</resources>

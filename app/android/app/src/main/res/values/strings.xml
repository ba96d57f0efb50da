<resources>
    <string name="app_name">Employee Workflow</string>
</resources>

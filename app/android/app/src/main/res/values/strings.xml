<resources>
    <string name="app_name">EmployeeWorkflow</string>
</resources>

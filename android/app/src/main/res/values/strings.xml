<resources>
    <string name="app_name">Staffnook</string>
</resources>

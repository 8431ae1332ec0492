<resources>
    <string name="app_name">Boothtape</string>
</resources>

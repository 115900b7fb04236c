<resources>
    <string name="app_name">Crewmark</string>
</resources>

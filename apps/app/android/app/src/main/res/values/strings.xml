<resources>
  <string name="app_name">Meetup Eta</string>
</resources>

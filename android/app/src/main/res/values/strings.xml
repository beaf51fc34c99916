<resources>
  <string name="app_name">하루콩</string>
</resources>

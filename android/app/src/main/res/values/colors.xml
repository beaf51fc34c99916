<resources>
  <color name="colorPrimary">#0272AD</color>
  <color name="page_background">#F5F7FA</color>
</resources>

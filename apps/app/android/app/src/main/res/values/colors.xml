<resources>
  <color name="splashscreen_background">#14181f</color>
  <color name="iconBackground">#14181f</color>
  <color name="colorPrimary">#023c69</color>
  <color name="notification_icon_color">#b3121b</color>
</resources>
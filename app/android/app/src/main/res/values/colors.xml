<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#C8102E</color>
  <color name="colorPrimary">#C8102E</color>
</resources>
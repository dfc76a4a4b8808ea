<resources>
  <string name="app_name">"سِكّة"</string>
</resources>
<resources>
  <color name="background">#FAF7F2</color>
  <color name="accent">#B4400F</color>
</resources>

<resources>
  <color name="background">#101218</color>
  <color name="accent">#FF9A62</color>
</resources>

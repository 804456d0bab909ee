.map-canvas.maplibregl-map {
  position: absolute;
  inset: 0;
}

/* The frame clips whatever lies outside the canvas. */
.map-canvas .maplibregl-canvas:focus-visible {
  border-radius: 19px;
  outline-offset: -2px;
}

.map-canvas .maplibregl-marker {
  pointer-events: none;
}

.map-canvas .maplibregl-ctrl-attrib a {
  text-decoration: underline;
}

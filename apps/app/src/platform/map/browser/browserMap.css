/* The few rules of MapLibre's 70 kB style sheet that this map needs, and its own. */
.maplibregl-map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  isolation: isolate;
  -webkit-tap-highlight-color: transparent;
}
.maplibregl-canvas,
.maplibregl-marker {
  position: absolute;
  top: 0;
  left: 0;
}
.maplibregl-canvas:focus-visible {
  outline-offset: -3px;
}
.maplibregl-interactive,
.maplibregl-interactive .maplibregl-canvas {
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.maplibregl-marker {
  z-index: 2;
  will-change: transform;
}
.map-markers {
  position: absolute;
  top: 50%;
  left: 50%;
  z-index: 1;
  will-change: transform;
}
.map-markers > * {
  position: absolute;
}
.map-marker {
  display: flex;
  width: 48px;
  height: 48px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
}
button.map-marker {
  cursor: pointer;
}
.map-marker[data-testid='map-pin'] {
  cursor: move;
}
.maplibregl-ctrl-bottom-left,
.maplibregl-ctrl-bottom-right {
  position: absolute;
  bottom: var(--bottom-inset);
  z-index: 5;
  color: var(--label);
  font:
    10px/16px system-ui,
    sans-serif;
  pointer-events: none;
}
.maplibregl-ctrl-bottom-left {
  left: 12px;
}
.maplibregl-ctrl-bottom-right {
  right: 0;
  max-width: calc(100% - 90px);
  text-align: right;
}
.maplibregl-ctrl-scale {
  box-sizing: border-box;
  margin-bottom: 3px;
  border-bottom: 1.5px solid;
  line-height: 13px;
  white-space: nowrap;
}
.maplibregl-ctrl-attrib {
  padding: 0 6px;
  border-radius: 6px 0 0 6px;
  background: var(--land);
}
.maplibregl-ctrl-attrib a {
  color: inherit;
  pointer-events: auto;
}
.maplibregl-ctrl-attrib-button,
.maplibregl-attrib-empty {
  display: none;
}

/** The layout rules that this map needs. Leaflet's own style sheet refers to images, which Metro cannot bundle. */
export const LEAFLET_STYLES = `
  .leaflet-container { overflow: hidden; outline: none; user-select: none; isolation: isolate }
  .leaflet-grab { cursor: grab; touch-action: none }
  .leaflet-pane, .leaflet-pane > * { position: absolute; top: 0; left: 0; pointer-events: none }
  .leaflet-overlay-pane { z-index: 2 }
  .leaflet-marker-pane { z-index: 3 }
  .leaflet-pane > .leaflet-interactive { cursor: pointer; pointer-events: auto }
  .leaflet-zoom-animated { transform-origin: 0 0 }
`;

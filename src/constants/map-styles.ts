import { DARK_COLORS } from "./colors";

/** Google's icons for shops and stations would compete with the app's pins. */
const HIDDEN_ICONS = { elementType: "labels.icon", stylers: [{ visibility: "off" }] };

/** The ground color of the base map, which also shows where there are no tiles. */
export const BASE_MAP_COLORS = { light: "#f4e7cf", dark: DARK_COLORS.outlineVariant };

/** Google Maps styles. The light one continues the colors of the illustrated overlays. */
export const BASE_MAP_STYLES = {
  light: [
    HIDDEN_ICONS,
    { elementType: "geometry", stylers: [{ color: BASE_MAP_COLORS.light }] },
    { featureType: "poi.park", elementType: "geometry", stylers: [{ color: "#c3dba4" }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: "#fffaf0" }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: "#7fc4d0" }] },
  ],
  dark: [
    HIDDEN_ICONS,
    { elementType: "geometry", stylers: [{ color: BASE_MAP_COLORS.dark }] },
    { elementType: "labels.text.fill", stylers: [{ color: DARK_COLORS.onSurfaceVariant }] },
    { elementType: "labels.text.stroke", stylers: [{ color: DARK_COLORS.background }] },
    { featureType: "poi.park", elementType: "geometry", stylers: [{ color: "#2a4036" }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: "#4a5659" }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: DARK_COLORS.inverseSurface }] },
  ],
};

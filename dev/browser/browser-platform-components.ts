import type { PlatformComponents } from "@/adapters/platform-components";
import { LeafletMap } from "./map/leaflet-map";

export const browserPlatformComponents: PlatformComponents = {
  AppleButton: null,
  MapView: LeafletMap,
};

import type { ComponentType } from "react";
import type { MapAdapterProps } from "./map/map-adapter";

/** Every view that needs native code of its own. An entry point supplies them. */
export interface PlatformComponents {
  MapView: ComponentType<MapAdapterProps>;
}

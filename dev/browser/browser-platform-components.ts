import type { PlatformComponents } from "@/adapters/platform-components";
import { NativeVideo } from "@/adapters/video/native-video";
import { LeafletMap } from "./map/leaflet-map";

export const browserPlatformComponents: PlatformComponents = {
  AppleButton: null,
  MapView: LeafletMap,
  VideoView: NativeVideo,
};

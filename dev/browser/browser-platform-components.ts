import type { PlatformComponents } from "@/adapters/platform-components";
import { NativeVideo } from "@/adapters/video/native-video";
import { BrowserDateTimePicker } from "./browser-date-time-picker";
import { LeafletMap } from "./map/leaflet-map";

export const browserPlatformComponents: PlatformComponents = {
  AppleButton: null,
  DateTimePicker: BrowserDateTimePicker,
  MapView: LeafletMap,
  VideoView: NativeVideo,
};

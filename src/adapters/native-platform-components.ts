import { NativeMap } from "./map/native-map";
import type { PlatformComponents } from "./platform-components";

export const nativePlatformComponents: PlatformComponents = {
  MapView: NativeMap,
};

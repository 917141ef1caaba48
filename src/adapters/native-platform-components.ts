import { NativeAppleButton } from "./apple-sign-in/native-apple-button";
import { nativeAppleSignIn } from "./apple-sign-in/native-apple-sign-in";
import { NativeMap } from "./map/native-map";
import type { PlatformComponents } from "./platform-components";
import { NativeVideo } from "./video/native-video";

export const nativePlatformComponents: PlatformComponents = {
  AppleButton: nativeAppleSignIn ? NativeAppleButton : null,
  MapView: NativeMap,
  VideoView: NativeVideo,
};

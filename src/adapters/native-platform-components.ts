import { Platform } from "react-native";
import { NativeAppleButton } from "./apple-sign-in/native-apple-button";
import { nativeAppleSignIn } from "./apple-sign-in/native-apple-sign-in";
import { AndroidDateTimePicker } from "./date-time-picker/android-date-time-picker";
import { IosDateTimePicker } from "./date-time-picker/ios-date-time-picker";
import { NativeMap } from "./map/native-map";
import type { PlatformComponents } from "./platform-components";
import { NativeVideo } from "./video/native-video";

export const nativePlatformComponents: PlatformComponents = {
  AppleButton: nativeAppleSignIn ? NativeAppleButton : null,
  DateTimePicker: Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker,
  MapView: NativeMap,
  VideoView: NativeVideo,
};

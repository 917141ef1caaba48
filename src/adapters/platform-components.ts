import type { ComponentType } from "react";
import type { AppleButtonProps } from "./apple-sign-in/apple-sign-in-adapter";
import type { DateTimePickerProps } from "./date-time-picker/date-time-picker-adapter";
import type { MapAdapterProps } from "./map/map-adapter";
import type { VideoAdapterProps } from "./video/video-adapter";

/** Every view that needs native code of its own. An entry point supplies them. */
export interface PlatformComponents {
  /** Null where Sign in with Apple does not exist. */
  AppleButton: ComponentType<AppleButtonProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapAdapterProps>;
  VideoView: ComponentType<VideoAdapterProps>;
}

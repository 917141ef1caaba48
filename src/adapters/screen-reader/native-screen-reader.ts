import { AccessibilityInfo } from "react-native";
import type { ScreenReaderAdapter } from "./screen-reader-adapter";

export const nativeScreenReader: ScreenReaderAdapter = {
  // Without `queue`, VoiceOver interrupts what it is reading.
  announceMessage: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};

import { AccessibilityInfo } from "react-native";
import type { ScreenReaderAdapter } from "./screen-reader-adapter";

/** A view cannot take the focus until it is laid out and has faded in. */
const FOCUS_DELAY_MS = 300;

export const nativeScreenReader: ScreenReaderAdapter = {
  isRunning: () => AccessibilityInfo.isScreenReaderEnabled(),
  // Without `queue`, VoiceOver interrupts what it is reading.
  announceMessage: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  moveFocus(element) {
    const timer = setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(element, "focus"), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  },
};

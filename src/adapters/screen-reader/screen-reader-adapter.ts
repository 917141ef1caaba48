import type { HostInstance } from "react-native";

/** `announceMessage` and `moveFocus` have no effect while no screen reader is running. */
export interface ScreenReaderAdapter {
  isRunning: () => Promise<boolean>;
  announceMessage: (message: string) => void;
  /** For an element that has just mounted. Returns a function that cancels a pending move. */
  moveFocus: (element: HostInstance) => () => void;
}

export interface ScreenReaderAdapter {
  /** Has no effect while no screen reader is running. */
  announceMessage: (message: string) => void;
}

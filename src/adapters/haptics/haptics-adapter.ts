export interface HapticsAdapter {
  /** A short vibration that precedes a narration which starts by itself. */
  signalArrival: () => Promise<void>;
}

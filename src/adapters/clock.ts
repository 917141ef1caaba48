import type { Unsubscribe } from "@/utils/subscription";

export interface Clock {
  getNowMs: () => number;
  /** Android suspends the interval while the app is in the background. */
  startInterval: (callback: () => void, intervalMs: number) => Unsubscribe;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  startInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};

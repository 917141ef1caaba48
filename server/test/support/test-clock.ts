import { onTestFinished, vi } from "vitest";

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Freezes `Date` at `time` until the test ends. Timers keep running. */
export function setClock(time: string | number) {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
}

export function advanceClock(durationMs: number) {
  setClock(Date.now() + durationMs);
}

import { createEmitter } from "@/utils/subscription";

const START_TIME = "2027-04-10T09:00:00.000Z";

export function createFakeClock() {
  const timeChanges = createEmitter();
  let nowMs = Date.parse(START_TIME);
  return {
    getNowMs: () => nowMs,
    /** An interval that is due runs once for each `advanceTime`, however long the step. */
    startInterval(callback: () => void, intervalMs: number) {
      let dueAtMs = nowMs + intervalMs;
      return timeChanges.subscribe(() => {
        if (nowMs < dueAtMs) return;
        dueAtMs = nowMs + intervalMs;
        callback();
      });
    },
    advanceTime(durationMs: number) {
      nowMs += durationMs;
      timeChanges.emit();
    },
  };
}

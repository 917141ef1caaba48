import type { Clock } from "@/adapters/clock";
import type { Unsubscribe } from "@/utils/subscription";

const STALL_TIMEOUT_MS = 15_000;
const CHECK_INTERVAL_MS = 1000;

interface StallDetector {
  resetDeadline: () => void;
  clearDeadline: () => void;
  checkDeadline: () => void;
}

/** The deadline is a timestamp, so that a location fix can check it while Android has suspended the timer. */
export function createStallDetector(clock: Clock, onStall: () => void): StallDetector {
  let deadlineMs = Infinity;
  let stopInterval: Unsubscribe | null = null;

  function clearDeadline(): void {
    deadlineMs = Infinity;
    stopInterval?.();
    stopInterval = null;
  }

  function checkDeadline(): void {
    if (clock.getNowMs() < deadlineMs) return;
    clearDeadline();
    onStall();
  }

  function resetDeadline(): void {
    deadlineMs = clock.getNowMs() + STALL_TIMEOUT_MS;
    stopInterval ??= clock.startInterval(checkDeadline, CHECK_INTERVAL_MS);
  }

  return { resetDeadline, clearDeadline, checkDeadline };
}

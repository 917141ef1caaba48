import { getElapsedMs } from "@/utils/elapsed-time";
import type { ServiceContext } from "../service-context";

const RETRY_INTERVAL_MS = 30_000;

/**
 * Returns a function that runs its task, unless the previous one started less than 30 s ago and has not succeeded.
 * It does not wait for that one to settle, since a request has no timeout while Android has suspended timers.
 */
export function createTaskThrottle({
  adapters: { clock },
  reportError,
}: ServiceContext): (task: () => Promise<void>) => void {
  let lastAttemptAtMs = -Infinity;

  return (task) => {
    if (getElapsedMs(lastAttemptAtMs, clock.getNowMs()) < RETRY_INTERVAL_MS) return;
    lastAttemptAtMs = clock.getNowMs();
    task().then(() => {
      lastAttemptAtMs = -Infinity;
    }, reportError);
  };
}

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
  let nextAttemptAtMs = 0;

  return (task) => {
    if (clock.getNowMs() < nextAttemptAtMs) return;
    nextAttemptAtMs = clock.getNowMs() + RETRY_INTERVAL_MS;
    task().then(() => {
      nextAttemptAtMs = 0;
    }, reportError);
  };
}

import type { Unsubscribe } from "@/utils/subscription";
import type { ServiceContext } from "../service-context";

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/**
 * Returns a function that runs `task` and never rejects. Calls during a run are coalesced into one more run. A failed
 * run is retried with exponential backoff, and that retry also serves the calls made during it.
 */
export function createRetryScheduler(
  { adapters, reportError }: ServiceContext,
  task: () => Promise<void>,
): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let cancelRetry: Unsubscribe | undefined;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
        retryDelayMs = MIN_RETRY_DELAY_MS;
      }
    } catch (error) {
      reportError(error);
      cancelRetry = adapters.clock.startInterval(() => void requestRun(), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    } finally {
      activeRun = null;
    }
  }

  function requestRun(): Promise<void> {
    cancelRetry?.();
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  return requestRun;
}

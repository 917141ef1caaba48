import { isLocationAvailableAtom } from "@/atoms/location-atoms";
import { createSerialQueue } from "@/utils/serial-queue";
import type { Unsubscribe } from "@/utils/subscription";
import type { ServiceContext } from "../service-context";

/**
 * Shares one native subscription. The returned function adds a user of it, and the subscription runs
 * while it has a user and location is available. It starts only in the foreground.
 */
export function createSharedWatch(
  { adapters, store, reportError }: ServiceContext,
  startWatch: () => Promise<Unsubscribe>,
): () => Unsubscribe {
  const enqueueTask = createSerialQueue();
  const users = new Set<symbol>();
  let stopWatch: Unsubscribe | null = null;

  function syncWatch(): void {
    enqueueTask(async () => {
      if (users.size === 0 || !store.get(isLocationAvailableAtom)) {
        stopWatch?.();
        stopWatch = null;
      } else if (adapters.appState.isActive()) {
        stopWatch ??= await startWatch();
      }
    }).catch(reportError);
  }

  store.sub(isLocationAvailableAtom, syncWatch);
  adapters.appState.subscribe(syncWatch);

  return () => {
    const user = Symbol();
    users.add(user);
    syncWatch();
    return () => {
      users.delete(user);
      syncWatch();
    };
  };
}

import { isLocationAvailableAtom } from "@/atoms/location-atoms";
import { createSerialQueue } from "@/utils/serial-queue";
import type { Unsubscribe } from "@/utils/subscription";
import type { ServiceContext } from "../service-context";

/**
 * Shares one native subscription. The returned function adds a subscriber, and the subscription runs
 * while it has one, location is available and the app is in the foreground.
 * Each foreground gets a new subscription, because iOS silently ends one after a location error.
 */
export function createSharedWatch(
  { adapters, store, reportError }: ServiceContext,
  startWatch: () => Promise<Unsubscribe>,
): () => Unsubscribe {
  const enqueueTask = createSerialQueue();
  const subscriberIds = new Set<symbol>();
  let stopWatch: Unsubscribe | null = null;

  function syncWatch(): void {
    enqueueTask(async () => {
      if (subscriberIds.size > 0 && store.get(isLocationAvailableAtom) && adapters.appState.isActive()) {
        stopWatch ??= await startWatch();
      } else {
        stopWatch?.();
        stopWatch = null;
      }
    }).catch(reportError);
  }

  store.sub(isLocationAvailableAtom, syncWatch);
  adapters.appState.subscribe(syncWatch);

  return () => {
    const subscriberId = Symbol();
    subscriberIds.add(subscriberId);
    syncWatch();
    return () => {
      subscriberIds.delete(subscriberId);
      syncWatch();
    };
  };
}

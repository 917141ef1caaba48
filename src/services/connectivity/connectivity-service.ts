import { focusManager } from "@tanstack/react-query";
import { isOnlineAtom } from "@/atoms/connectivity-atom";
import { createEmitter, type Unsubscribe } from "@/utils/subscription";
import type { ServiceContext } from "../service-context";

export interface ConnectivityService {
  /** Calls `listener` when failed requests should be retried: on reconnect, and on return to the foreground. */
  subscribeToRetry: (listener: () => void) => Unsubscribe;
}

export function createConnectivityService({ adapters, queryClient, store }: ServiceContext): ConnectivityService {
  const retryEvents = createEmitter();

  adapters.network.subscribe((isConnected) => store.set(isOnlineAtom, isConnected));
  adapters.appState.subscribe((isActive) => {
    // A guide keeps the app running in the background, where failed queries must not keep polling.
    focusManager.setFocused(isActive);
    if (isActive) retryEvents.emit();
  });
  store.sub(isOnlineAtom, () => {
    if (store.get(isOnlineAtom)) retryEvents.emit();
  });
  retryEvents.subscribe(() => {
    void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
  });

  return { subscribeToRetry: retryEvents.subscribe };
}

import { addNetworkStateListener } from "expo-network";
import type { NetworkAdapter } from "./network-adapter";

export const nativeNetwork: NetworkAdapter = {
  fetch: (request, options) => globalThis.fetch(request, options),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};

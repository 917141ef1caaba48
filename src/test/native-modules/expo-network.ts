import { createFakeNetwork } from "../fakes/fake-network";

let network = createFakeNetwork();

/** The network of the current test. It also answers the global `fetch`. */
export function getMockNetwork() {
  return network;
}

export function addNetworkStateListener(listener: (state: { isConnected: boolean }) => void) {
  return { remove: network.subscribe((isConnected) => listener({ isConnected })) };
}

beforeEach(() => {
  network = createFakeNetwork();
  Object.assign(globalThis, { fetch: network.fetch });
});

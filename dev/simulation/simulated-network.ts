import type { NetworkAdapter } from "@/adapters/network/network-adapter";
import type { Simulation } from "./simulation";

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener("abort", () => reject(new Error("Request aborted"))));
}

export function createSimulatedNetwork(simulation: Simulation): NetworkAdapter {
  return {
    fetch(request, options) {
      const { network } = simulation.getState();
      if (network === "offline") return Promise.reject(new TypeError("The simulated network is offline"));
      if (network === "unresponsive") return rejectOnAbort(options.signal);
      return fetch(request, options);
    },
    subscribe(listener) {
      let previousNetwork = simulation.getState().network;
      return simulation.subscribe(({ network }) => {
        if (network === previousNetwork) return;
        previousNetwork = network;
        listener(network !== "offline");
      });
    },
  };
}

import type { AudioAdapter } from "@/adapters/audio/audio-adapter";
import type { Simulation } from "./simulation";

/** The audio player sends its own requests, so it would otherwise stream while the simulated network is down. */
export function createSimulatedAudio(simulation: Simulation, audio: AudioAdapter): AudioAdapter {
  return {
    ...audio,
    playSource(source, listener) {
      const { network } = simulation.getState();
      if (network === "online" || !source.uri.startsWith("http")) {
        audio.playSource(source, listener);
        return;
      }
      audio.unloadSource();
      if (network === "offline") queueMicrotask(() => listener({ type: "failed" }));
    },
  };
}

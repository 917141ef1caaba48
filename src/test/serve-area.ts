import type { Area } from "@/api/types";
import { buildTrackPlayback } from "./builders/catalog";
import type { createFakeNetwork } from "./fakes/fake-network";

/** Makes the fake API answer for `area` and each of its tracks. */
export function serveArea(network: ReturnType<typeof createFakeNetwork>, area: Area) {
  network.addRoute("GET", `/areas/${area.id}`, () => area);
  for (const track of area.tracks) {
    network.addRoute("GET", `/tracks/${track.id}/playback`, () => buildTrackPlayback(track));
  }
}

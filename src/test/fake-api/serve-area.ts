import type { Area } from "@/api/types";
import type { FakeNetwork } from "../fakes/fake-network";
import { serveTracks } from "./serve-tracks";

/** Makes the fake API answer for `area` and each of its tracks. */
export function serveArea(network: FakeNetwork, area: Area) {
  network.addRoute("GET", `/areas/${area.id}`, () => area);
  serveTracks(network, area.tracks);
}

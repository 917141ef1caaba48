import type { AreaSummary } from "@/api/types";
import type { FakeNetwork } from "../fakes/fake-network";

function parsePosition(text = "") {
  const [lat, lng] = text.split(",").map(Number);
  return { lat, lng };
}

/** Every drive is 11 km, takes 24 minutes and passes `areas`. Returns a function that counts the requests. */
export function serveRoutes(network: FakeNetwork, areas: AreaSummary[] = []) {
  network.addRoute("GET", "/route", ({ query }) => ({
    distanceM: 11_000,
    durationSec: 24 * 60,
    path: [parsePosition(query.from), parsePosition(query.to)],
    areas,
  }));
  return () => network.requestLog.filter((request) => request === "GET /route").length;
}

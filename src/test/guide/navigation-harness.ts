import { guidanceAtom } from "@/atoms/walking-atoms";
import type { Position } from "@/domain/geo/position";
import type { LocationFix } from "@/domain/location/fix";
import type { WalkingDestination } from "@/domain/walking/guidance";
import { buildArea } from "../builders/catalog";
import { buildPathNetwork, formatGridPath, getGridPosition } from "../builders/path-network";
import { createFakeAdapters } from "../create-fake-adapters";
import { buildErrorResponse } from "../fakes/fake-network";
import { flushPromises } from "../flush-promises";
import { createGuideHarness } from "./guide-harness";

/** A lane to the east, steps to the north from its middle, and a longer level way to the top of the steps. */
const WAYS = [
  { points: "0,0 300,0 600,0" },
  { points: "300,0 300,300", hasSteps: true },
  { points: "600,0 600,300 300,300" },
];

/** The real services with GPS on. Positions are in meters on the grid of `getGridPosition`. */
export async function createNavigationHarness() {
  const adapters = createFakeAdapters();
  const { network } = adapters;
  const area = buildArea({ pathNetworkUrl: "/media/paths.json" });
  network.addRoute("GET", "/media/paths.json", () => buildPathNetwork(WAYS));
  network.addRoute("GET", "/route", () => buildErrorResponse(422, "route_not_covered"));
  const { location, sendFix, store, walking } = await createGuideHarness(adapters);
  location.watchFixes();
  await flushPromises();

  function moveTo(eastM: number, northM: number, measurements: Partial<LocationFix> = {}) {
    return sendFix(getGridPosition(eastM, northM), measurements);
  }

  return {
    area,
    network,
    store,
    walking,
    moveTo,
    getGuidance: () => store.get(guidanceAtom),
    getPath() {
      const guidance = store.get(guidanceAtom);
      return guidance && "path" in guidance ? formatGridPath(guidance.path) : null;
    },
    async preloadPaths() {
      walking.preloadPaths(area);
      await flushPromises();
    },
    async startAt(eastM: number, northM: number, destinations: WalkingDestination[]) {
      await moveTo(eastM, northM);
      walking.startNavigation(area, destinations);
      await flushPromises();
    },
    /** Returns a list that collects the query of each route request. */
    serveRoute(path: Position[]) {
      const queries: Record<string, string>[] = [];
      network.addRoute("GET", "/route", ({ query }) => {
        queries.push(query);
        return { distanceM: 500, durationSec: 400, path, areas: [] };
      });
      return queries;
    },
  };
}

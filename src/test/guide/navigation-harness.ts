import { setImmediate } from "node:timers/promises";
import { createServices } from "@/app/create-services";
import { guidanceAtom } from "@/atoms/walking-atoms";
import type { Position } from "@/domain/geo/position";
import type { WalkingDestination } from "@/domain/walking/guidance";
import { buildArea } from "../builders/catalog";
import { buildPathNetwork, formatGridPath, getGridPosition } from "../builders/path-network";
import { createFakeAdapters } from "../create-fake-adapters";
import { buildErrorResponse } from "../fakes/fake-network";

/** A lane to the east, steps to the north from its middle, and a longer level way to the top of the steps. */
const WAYS = [
  { points: "0,0 300,0 600,0" },
  { points: "300,0 300,300", hasSteps: true },
  { points: "600,0 600,300 300,300" },
];

/** The real services with GPS on. Positions are in meters on the grid of `getGridPosition`. */
export async function createNavigationHarness() {
  const adapters = createFakeAdapters();
  const { clock, network } = adapters;
  const area = buildArea({ pathNetworkUrl: "/media/paths.json" });
  network.addRoute("GET", "/media/paths.json", () => buildPathNetwork(WAYS));
  network.addRoute("GET", "/route", () => buildErrorResponse(422, "route_not_covered"));
  const { location, store, walking } = await createServices(adapters);
  location.watchFixes();
  await setImmediate();

  async function moveTo(eastM: number, northM: number, { accuracyM = 5 } = {}) {
    clock.advanceTime(1000);
    adapters.location.emitFix({ ...getGridPosition(eastM, northM), accuracyM });
    await setImmediate();
  }

  return {
    area,
    network,
    store,
    walking,
    moveTo,
    flushRequests: () => setImmediate(),
    getGuidance: () => store.get(guidanceAtom),
    getPath() {
      const guidance = store.get(guidanceAtom);
      return guidance && "path" in guidance ? formatGridPath(guidance.path) : null;
    },
    async preloadPaths() {
      walking.preloadPaths(area);
      await setImmediate();
    },
    async startAt(eastM: number, northM: number, destinations: WalkingDestination[]) {
      await moveTo(eastM, northM);
      walking.startNavigation(area, destinations);
      await setImmediate();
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

import { fetchDirections } from "@/api/directions";
import { hasErrorCode, NetworkError } from "@/api/errors";
import type { Area } from "@/api/types";
import { settingsAtom } from "@/atoms/settings-atom";
import type { Position } from "@/domain/geo/position";
import type { WalkingDestination, WalkingRoute } from "@/domain/walking/guidance";
import { buildPathGraph, type PathGraph, type PathNetwork } from "@/domain/walking/path-graph";
import { findNearestDestination, findWalkingPath } from "@/domain/walking/walking-path";
import type { CatalogService } from "../catalog/catalog-service";
import type { ServiceContext } from "../service-context";

export interface WalkPlan {
  origin: Position;
  destination: WalkingDestination;
  /** Null when neither the path network nor the server has a route. */
  route: WalkingRoute | null;
  needsConnection: boolean;
}

interface WalkPlanner {
  /** Null when the area has no path network, or when it cannot be loaded now. */
  loadPathGraph: (area: Area) => Promise<PathGraph | null>;
  /** Plans the walk to the nearest of `destinations`. */
  planWalk: (area: Area, origin: Position, destinations: WalkingDestination[]) => Promise<WalkPlan>;
}

export function createWalkPlanner({ api, store, reportError }: ServiceContext, catalog: CatalogService): WalkPlanner {
  // The catalog keeps returning the same network object for an area, so a visit builds its graph once.
  const graphsByNetwork = new WeakMap<PathNetwork, PathGraph>();

  async function loadPathGraph(area: Area): Promise<PathGraph | null> {
    try {
      const network = await catalog.getPathNetwork(area);
      if (!network) return null;
      const graph = graphsByNetwork.get(network) ?? buildPathGraph(network);
      graphsByNetwork.set(network, graph);
      return graph;
    } catch (error) {
      reportError(error);
      return null;
    }
  }

  async function planWalkOnServer(origin: Position, destination: WalkingDestination): Promise<WalkPlan> {
    const { avoidSteps, language } = store.get(settingsAtom);
    try {
      const { path } = await fetchDirections(api, {
        from: origin,
        to: destination,
        mode: "walk",
        avoidSteps,
        language,
      });
      const route = { path: [origin, ...path, { lat: destination.lat, lng: destination.lng }], hasSteps: null };
      return { origin, destination, route, needsConnection: false };
    } catch (error) {
      if (!hasErrorCode(error, "routing_unavailable")) reportError(error);
      return { origin, destination, route: null, needsConnection: error instanceof NetworkError };
    }
  }

  return {
    loadPathGraph,
    async planWalk(area, origin, destinations) {
      const graph = await loadPathGraph(area);
      const { avoidSteps } = store.get(settingsAtom);
      const destination = findNearestDestination(graph, origin, destinations, { avoidSteps });
      if (!destination) throw new Error("destinations must not be empty");

      const route = graph && findWalkingPath(graph, origin, destination, { avoidSteps });
      return route ? { origin, destination, route, needsConnection: false } : planWalkOnServer(origin, destination);
    },
  };
}

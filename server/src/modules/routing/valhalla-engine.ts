import type { Actor } from "@valhallajs/valhallajs";
import { ApiError } from "../../api-error.ts";
import type { Database } from "../../database/connection.ts";
import { getDistanceM } from "../../geo/distance.ts";
import { listTileSets } from "./repository.ts";
import type { EngineRoute, RouteRequest, RoutingEngine } from "./routing-engine.ts";
import type { TileSet } from "./tables.ts";
import { queryRoute, type SnapOptions } from "./valhalla-query.ts";
import { createValhallaConfig, getTileDirectory, loadValhalla } from "./valhalla.ts";

/** A route may miss its two ends by this much in total and still count as reaching them. */
const SNAP_TOLERANCE_M = 150;

/** Tried in order. The catalog's networks are small, and an area's paths lie beside roads that they do not join. */
const SNAP_ATTEMPTS: Record<TileSet["name"], SnapOptions[]> = {
  osm: [
    { minimum_reachability: 50, radius: 0 },
    { minimum_reachability: 0, radius: 100 },
  ],
  catalog: [
    { minimum_reachability: 0, radius: 0 },
    { minimum_reachability: 0, radius: 100 },
  ],
};

// The addon caches native state by an actor's address, for the whole process. A superseded actor therefore stays
// referenced: otherwise a new actor could be allocated at its address and serve its tiles.
const actorsByDirectory = new Map<string, Actor>();

/** The distance from `from` to the start of the route, plus that from its end to `to`. */
function getSnapDistanceM({ from, to }: RouteRequest, { path }: EngineRoute): number {
  return getDistanceM(from, path[0] ?? to) + getDistanceM(path.at(-1) ?? from, to);
}

/** Returns the first of `routes` that comes about as near to the ends as any, and nearer than not moving at all. */
function selectRoute(request: RouteRequest, routes: EngineRoute[]): EngineRoute | null {
  const minSnapDistanceM = Math.min(...routes.map((route) => getSnapDistanceM(request, route)));
  const usefulSnapDistanceM = Math.max(SNAP_TOLERANCE_M, getDistanceM(request.from, request.to));
  const maxSnapDistanceM = Math.min(minSnapDistanceM + SNAP_TOLERANCE_M, usefulSnapDistanceM);
  return routes.find((route) => getSnapDistanceM(request, route) <= maxSnapDistanceM) ?? null;
}

/** Reads the current tile versions on every request, so an import takes effect with no restart. */
export function createValhallaEngine(database: Database, dataDirectory: string): RoutingEngine {
  async function findRoute(request: RouteRequest): Promise<EngineRoute | null> {
    const valhalla = await loadValhalla();
    if (!valhalla) throw new ApiError("routing_unavailable", "The routing engine cannot load on this platform");

    const routes: EngineRoute[] = [];
    for (const tileSet of await listTileSets(database)) {
      const tileDirectory = getTileDirectory(dataDirectory, tileSet);
      const actor = actorsByDirectory.get(tileDirectory) ?? new valhalla.Actor(createValhallaConfig(tileDirectory));
      actorsByDirectory.set(tileDirectory, actor);

      let route: EngineRoute | null = null;
      for (const snapOptions of SNAP_ATTEMPTS[tileSet.name]) route ??= await queryRoute(actor, request, snapOptions);
      if (route) routes.push(route);
    }
    return selectRoute(request, routes);
  }

  return { findRoute };
}

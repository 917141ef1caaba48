import PQueue from "p-queue";
import { ApiError } from "../../api-error.ts";
import { findAreasAlongPath } from "../areas/service.ts";
import type { CatalogCache } from "../catalog/catalog-cache.ts";
import type { RoutingEngine } from "./routing-engine.ts";
import type { Directions, RouteQuery } from "./schemas.ts";

/** Routes share libuv's four threads with file reads, so more than two at a time would delay media. */
const MAX_CONCURRENT_ROUTES = 2;
const MAX_QUEUED_ROUTES = 64;

interface RoutingService {
  getDirections: (query: RouteQuery) => Promise<Directions>;
}

export function createRoutingService(engine: RoutingEngine, catalog: CatalogCache): RoutingService {
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_ROUTES });

  async function getDirections({ language, ...request }: RouteQuery): Promise<Directions> {
    if (queue.size >= MAX_QUEUED_ROUTES) {
      throw new ApiError("routing_unavailable", `${MAX_QUEUED_ROUTES} route requests are already queued`);
    }

    const route = await queue.add(() => engine.findRoute(request));
    if (!route) throw new ApiError("route_not_covered", `No mapped ${request.mode} route connects from and to`);

    if (request.mode === "walk") return { ...route, areas: [] };
    return { ...route, areas: findAreasAlongPath(await catalog.getSnapshot(), route.path, language) };
  }

  return { getDirections };
}

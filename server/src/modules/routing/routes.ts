import PQueue from "p-queue";
import { ApiError } from "../../api-error.ts";
import type { App } from "../../app-types.ts";
import { findAreasAlongPath } from "../areas/service.ts";
import type { CatalogCache } from "../catalog/catalog-cache.ts";
import type { RoutingEngine } from "./routing-engine.ts";
import { directionsSchema, routeQuerySchema } from "./schemas.ts";

/** Routes share libuv's four threads with file reads, so more than two at a time would delay media. */
const MAX_CONCURRENT_ROUTES = 2;
const MAX_QUEUED_ROUTES = 64;

export function registerRoutingRoutes(app: App, routingEngine: RoutingEngine, catalog: CatalogCache): void {
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_ROUTES });

  app.get(
    "/route",
    {
      config: { authentication: "public" },
      schema: {
        summary: "Find a driving leg or a walking path",
        querystring: routeQuerySchema,
        response: { 200: directionsSchema },
      },
    },
    async (request) => {
      const { language, ...routeRequest } = request.query;
      if (queue.size >= MAX_QUEUED_ROUTES) {
        throw new ApiError("routing_unavailable", `${MAX_QUEUED_ROUTES} route requests are already queued`);
      }

      const route = await queue.add(() => routingEngine.findRoute(routeRequest));
      if (!route) throw new ApiError("route_not_covered", `No mapped ${routeRequest.mode} route connects from and to`);

      const isDrive = routeRequest.mode === "drive";
      return { ...route, areas: isDrive ? findAreasAlongPath(await catalog.getSnapshot(), route.path, language) : [] };
    },
  );
}

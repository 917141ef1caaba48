import type { App, AppDependencies } from "../../app-types.ts";
import type { CatalogCache } from "../catalog/catalog-cache.ts";
import { directionsSchema, routeQuerySchema } from "./schemas.ts";
import { createRoutingService } from "./service.ts";
import { createValhallaEngine } from "./valhalla-engine.ts";

export function registerRoutingRoutes(
  app: App,
  { config, database, routingEngine }: AppDependencies,
  catalog: CatalogCache,
): void {
  const service = createRoutingService(routingEngine ?? createValhallaEngine(database, config.DATA_DIRECTORY), catalog);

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
    ({ query }) => service.getDirections(query),
  );
}

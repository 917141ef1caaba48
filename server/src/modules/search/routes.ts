import type { App } from "../../app-types.ts";
import type { CatalogCache } from "../catalog/catalog-cache.ts";
import { searchQuerySchema, searchResultsSchema } from "./schemas.ts";
import { searchCatalog } from "./service.ts";

export function registerSearchRoutes(app: App, catalog: CatalogCache): void {
  app.get(
    "/search",
    {
      config: { authentication: "public" },
      schema: {
        summary: "Find areas and cities by a name in any language",
        querystring: searchQuerySchema,
        response: { 200: searchResultsSchema },
      },
    },
    async ({ query }) => searchCatalog(await catalog.getSnapshot(), query.q, query.language),
  );
}

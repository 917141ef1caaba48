import { z } from "zod";
import type { App } from "../../app-types.ts";
import { languageQuerySchema } from "../../schemas/query-parameters.ts";
import type { CatalogCache } from "../catalog/catalog-cache.ts";
import { searchResultsSchema } from "./schemas.ts";
import { searchCatalog } from "./service.ts";

const MAX_QUERY_LENGTH = 200;

export function registerSearchRoutes(app: App, catalog: CatalogCache): void {
  app.get(
    "/search",
    {
      config: { authentication: "public" },
      schema: {
        summary: "Find areas and cities by a name in any language",
        querystring: languageQuerySchema.extend({ q: z.string().max(MAX_QUERY_LENGTH) }),
        response: { 200: searchResultsSchema },
      },
    },
    async ({ query }) => searchCatalog(await catalog.getSnapshot(), query.q, query.language),
  );
}

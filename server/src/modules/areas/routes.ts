import type { App, AppDependencies } from "../../app-types.ts";
import { sendSerializedJson } from "../../plugins/schema-compilers.ts";
import { idParamsSchema, languageQuerySchema } from "../../schemas/query-parameters.ts";
import type { CatalogCache } from "../catalog/catalog-cache.ts";
import { areaPageSchema, areaQuerySchema, areaSchema } from "./schemas.ts";
import { getAreaDocument, listAreas } from "./service.ts";

export function registerAreaRoutes(app: App, { database }: AppDependencies, catalog: CatalogCache): void {
  app.get(
    "/areas",
    {
      config: { authentication: "public" },
      schema: {
        summary: "List areas, nearest first with a position and otherwise most popular first",
        querystring: areaQuerySchema,
        response: { 200: areaPageSchema },
      },
    },
    async ({ query }, reply) => sendSerializedJson(reply, listAreas(await catalog.getSnapshot(), query)),
  );

  app.get(
    "/areas/:id",
    {
      config: { authentication: "public" },
      schema: {
        summary: "Get an area with its spots, facilities, routes and tracks",
        params: idParamsSchema,
        querystring: languageQuerySchema,
        response: { 200: areaSchema },
      },
    },
    async ({ params, query }, reply) => {
      const snapshot = await catalog.getSnapshot();
      const document = await getAreaDocument(database, snapshot, { areaId: params.id, language: query.language });
      return sendSerializedJson(reply, document);
    },
  );
}

import { ApiError } from "../../api-error.ts";
import type { App } from "../../app-types.ts";
import { sendSerializedJson } from "../../plugins/schema-compilers.ts";
import { idParamsSchema, languageQuerySchema } from "../../schemas/query-parameters.ts";
import type { CatalogCache } from "../catalog/catalog-cache.ts";
import { getPage } from "../catalog/pagination.ts";
import { serializeCity, toCitySummary } from "./responses.ts";
import { cityPageSchema, cityQuerySchema, citySchema } from "./schemas.ts";

export function registerCityRoutes(app: App, catalog: CatalogCache): void {
  app.get(
    "/cities",
    {
      config: { authentication: "public" },
      schema: {
        summary: "List cities, most popular first",
        querystring: cityQuerySchema,
        response: { 200: cityPageSchema },
      },
    },
    async ({ query }) => {
      const { cities } = await catalog.getSnapshot();
      const { items, nextCursor } = getPage(query, () => cities);
      return { cities: items.map((city) => toCitySummary(city, query.language)), nextCursor };
    },
  );

  app.get(
    "/cities/:id",
    {
      config: { authentication: "public" },
      schema: {
        summary: "Get a city with its guides, videos and areas",
        params: idParamsSchema,
        querystring: languageQuerySchema,
        response: { 200: citySchema },
      },
    },
    async ({ params, query }, reply) => {
      const { citiesById, areasByCityId } = await catalog.getSnapshot();
      const city = citiesById.get(params.id);
      if (!city) throw new ApiError("not_found", `No city has id "${params.id}"`);
      return sendSerializedJson(reply, serializeCity(city, areasByCityId.get(city.id) ?? [], query.language));
    },
  );
}

import type { App } from "../../app-types.ts";
import { sendSerializedJson } from "../../plugins/schema-compilers.ts";
import type { CatalogCache } from "../catalog/catalog-cache.ts";
import { driveStoryPageSchema, driveStoryQuerySchema } from "./schemas.ts";
import { listDriveStories } from "./service.ts";

export function registerDriveStoryRoutes(app: App, catalog: CatalogCache): void {
  app.get(
    "/drive-stories",
    {
      config: { authentication: "public" },
      schema: {
        summary: "List drive stories: all, in a region, around a position or along a route",
        querystring: driveStoryQuerySchema,
        response: { 200: driveStoryPageSchema },
      },
    },
    async ({ query }, reply) => sendSerializedJson(reply, listDriveStories(await catalog.getSnapshot(), query)),
  );
}

import type { App, AppDependencies } from "../../app-types.ts";
import { createPlaceFinder } from "./place-finder.ts";
import { nearbyPlacesSchema, nearbyQuerySchema } from "./schemas.ts";
import { listNearbyPlaces } from "./service.ts";

export function registerNearbyRoutes(app: App, { database }: AppDependencies): void {
  const findPlaces = createPlaceFinder(database);

  app.get(
    "/nearby",
    {
      config: { authentication: "public" },
      schema: {
        summary: "List the restaurants or hotels nearest to a position",
        querystring: nearbyQuerySchema,
        response: { 200: nearbyPlacesSchema },
      },
    },
    async ({ query }) => ({ places: await listNearbyPlaces(findPlaces, query) }),
  );
}

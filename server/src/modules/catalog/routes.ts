import fastifyStatic from "@fastify/static";
import type { App, AppDependencies } from "../../app-types.ts";
import { registerAreaRoutes } from "../areas/routes.ts";
import { registerCityRoutes } from "../cities/routes.ts";
import { registerDriveStoryRoutes } from "../drive-stories/routes.ts";
import { registerMediaRoutes } from "../media/routes.ts";
import { registerNearbyRoutes } from "../nearby/routes.ts";
import { registerPackageRoutes } from "../packages/routes.ts";
import { registerSearchRoutes } from "../search/routes.ts";
import { registerTrackRoutes } from "../tracks/routes.ts";
import { registerVideoRoutes } from "../videos/routes.ts";
import type { CatalogCache } from "./catalog-cache.ts";

export async function registerCatalogRoutes(
  app: App,
  dependencies: AppDependencies,
  catalog: CatalogCache,
): Promise<void> {
  const { config, database } = dependencies;
  await app.register(fastifyStatic, { serve: false });

  // Builds the indexes ahead of the first request.
  app.addHook("onListen", async () => {
    await catalog.getSnapshot();
  });

  registerAreaRoutes(app, database, catalog);
  registerPackageRoutes(app, dependencies, catalog);
  registerSearchRoutes(app, catalog);
  registerCityRoutes(app, catalog);
  registerDriveStoryRoutes(app, catalog);
  registerNearbyRoutes(app, database);
  registerTrackRoutes(app, dependencies);
  registerVideoRoutes(app, dependencies);
  registerMediaRoutes(app, config);
}

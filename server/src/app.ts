import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { App, AppDependencies } from "./app-types.ts";
import { scheduleAccountMaintenance } from "./modules/account/maintenance.ts";
import { registerAccountRoutes } from "./modules/account/routes.ts";
import { registerAreaRoutes } from "./modules/areas/routes.ts";
import { registerAuthRoutes } from "./modules/auth/routes.ts";
import { createCatalogCache } from "./modules/catalog/catalog-cache.ts";
import { registerCityRoutes } from "./modules/cities/routes.ts";
import { registerDriveStoryRoutes } from "./modules/drive-stories/routes.ts";
import { registerEntitlementRoutes } from "./modules/entitlements/routes.ts";
import { registerHealthRoutes } from "./modules/health/routes.ts";
import { registerHistoryRoutes } from "./modules/history/routes.ts";
import { registerMediaRoutes } from "./modules/media/routes.ts";
import { registerNearbyRoutes } from "./modules/nearby/routes.ts";
import { registerPackageRoutes } from "./modules/packages/routes.ts";
import { registerPlanRoutes } from "./modules/plans/routes.ts";
import { registerPurchaseRoutes } from "./modules/purchases/routes.ts";
import { registerRoutingRoutes } from "./modules/routing/routes.ts";
import { registerSearchRoutes } from "./modules/search/routes.ts";
import { registerTrackRoutes } from "./modules/tracks/routes.ts";
import { registerTripRoutes } from "./modules/trips/routes.ts";
import { registerVideoRoutes } from "./modules/videos/routes.ts";
import { registerAuthentication } from "./plugins/authentication.ts";
import { registerErrorHandlers, sendErrorResponse } from "./plugins/errors.ts";
import { createLoggingOptions } from "./plugins/logging.ts";
import { registerOpenApi } from "./plugins/openapi.ts";
import { registerRequestLimits, REQUEST_LIMIT_OPTIONS } from "./plugins/request-limits.ts";
import { registerSchemaCompilers } from "./plugins/schema-compilers.ts";
import { registerSecurityHeaders } from "./plugins/security-headers.ts";

export async function buildApp(dependencies: AppDependencies): Promise<App> {
  const { config } = dependencies;
  const app = Fastify({
    ...createLoggingOptions(dependencies),
    ...REQUEST_LIMIT_OPTIONS,
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    frameworkErrors: sendErrorResponse,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  registerSchemaCompilers(app);
  registerErrorHandlers(app);
  await registerSecurityHeaders(app, config);
  await registerRequestLimits(app, config);
  await registerOpenApi(app);
  await registerAuthentication(app, dependencies);
  await app.register(fastifyStatic, { serve: false });

  registerHealthRoutes(app, dependencies);

  const catalog = createCatalogCache(app, dependencies);
  registerAreaRoutes(app, dependencies, catalog);
  registerPackageRoutes(app, dependencies, catalog);
  registerSearchRoutes(app, catalog);
  registerCityRoutes(app, catalog);
  registerDriveStoryRoutes(app, catalog);
  registerNearbyRoutes(app, dependencies);
  registerTrackRoutes(app, dependencies);
  registerVideoRoutes(app, dependencies);
  registerMediaRoutes(app, dependencies);
  registerRoutingRoutes(app, dependencies, catalog);

  registerAuthRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);
  registerPlanRoutes(app, dependencies);
  registerEntitlementRoutes(app, dependencies);
  registerPurchaseRoutes(app, dependencies);
  registerTripRoutes(app, dependencies);
  registerHistoryRoutes(app, dependencies);
  scheduleAccountMaintenance(app, dependencies);

  return app;
}

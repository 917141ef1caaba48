import Fastify from "fastify";
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import type { App, AppDependencies } from "./app-types.ts";
import { scheduleAccountMaintenance } from "./modules/account/maintenance.ts";
import { registerAccountRoutes } from "./modules/account/routes.ts";
import { registerAuthRoutes } from "./modules/auth/routes.ts";
import { createCatalogCache } from "./modules/catalog/catalog-cache.ts";
import { registerCatalogRoutes } from "./modules/catalog/routes.ts";
import { registerEntitlementRoutes } from "./modules/entitlements/routes.ts";
import { registerHealthRoutes } from "./modules/health/routes.ts";
import { registerHistoryRoutes } from "./modules/history/routes.ts";
import { registerPlanRoutes } from "./modules/plans/routes.ts";
import { registerPurchaseRoutes } from "./modules/purchases/routes.ts";
import { registerRoutingRoutes } from "./modules/routing/routes.ts";
import { createValhallaEngine } from "./modules/routing/valhalla-engine.ts";
import { registerTripRoutes } from "./modules/trips/routes.ts";
import { registerAuthentication } from "./plugins/authentication.ts";
import { registerErrorHandlers, sendErrorResponse } from "./plugins/errors.ts";
import { createLoggingOptions } from "./plugins/logging.ts";
import { registerOpenApi } from "./plugins/openapi.ts";
import { registerRequestLimits, REQUEST_LIMIT_OPTIONS } from "./plugins/request-limits.ts";
import { registerSecurityHeaders } from "./plugins/security-headers.ts";

export async function buildApp(dependencies: AppDependencies): Promise<App> {
  const { config, database } = dependencies;
  const app = Fastify({
    ...createLoggingOptions(dependencies),
    ...REQUEST_LIMIT_OPTIONS,
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    frameworkErrors: sendErrorResponse,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  registerErrorHandlers(app);
  await registerSecurityHeaders(app, config);
  await registerRequestLimits(app, config);
  await registerOpenApi(app);
  await registerAuthentication(app, dependencies);

  registerHealthRoutes(app, database);

  const catalog = createCatalogCache(app, dependencies);
  await registerCatalogRoutes(app, dependencies, catalog);
  const routingEngine = dependencies.routingEngine ?? createValhallaEngine(database, config.DATA_DIRECTORY);
  registerRoutingRoutes(app, routingEngine, catalog);

  registerAuthRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);
  registerPlanRoutes(app, dependencies);
  registerEntitlementRoutes(app, database);
  registerPurchaseRoutes(app, dependencies);
  registerTripRoutes(app, database);
  registerHistoryRoutes(app, database);
  scheduleAccountMaintenance(app, dependencies);

  return app;
}

import Fastify from "fastify";
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import type { App, AppDependencies } from "./app-types.ts";
import { scheduleAccountMaintenance } from "./modules/account/maintenance.ts";
import { registerAccountRoutes } from "./modules/account/routes.ts";
import { registerAuthRoutes } from "./modules/auth/routes.ts";
import { registerEntitlementRoutes } from "./modules/entitlements/routes.ts";
import { registerHealthRoutes } from "./modules/health/routes.ts";
import { registerHistoryRoutes } from "./modules/history/routes.ts";
import { registerPlanRoutes } from "./modules/plans/routes.ts";
import { registerPurchaseRoutes } from "./modules/purchases/routes.ts";
import { registerTripRoutes } from "./modules/trips/routes.ts";
import { registerAuthentication } from "./plugins/authentication.ts";
import { registerErrorHandlers } from "./plugins/errors.ts";
import { registerOpenApi } from "./plugins/openapi.ts";

export async function buildApp(dependencies: AppDependencies): Promise<App> {
  const { config, database, logStream } = dependencies;
  const app = Fastify({ logger: { level: config.LOG_LEVEL, stream: logStream } }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  registerErrorHandlers(app);
  await registerOpenApi(app);
  await registerAuthentication(app, dependencies);

  registerHealthRoutes(app, database);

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

import Fastify from "fastify";
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import type { App, AppDependencies } from "./app-types.ts";
import { registerHealthRoutes } from "./modules/health/routes.ts";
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

  return app;
}

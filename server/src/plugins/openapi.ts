import swagger from "@fastify/swagger";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";
import { errorResponseSchema } from "../api-error.ts";
import type { App } from "../app-types.ts";

export async function registerOpenApi(app: App): Promise<void> {
  // Every route shares one error shape, so routes declare only their success responses.
  app.addHook("onRoute", (route) => {
    const successResponses = route.schema?.response ?? {};
    route.schema = { ...route.schema, response: { ...successResponses, default: errorResponseSchema } };
  });

  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Waytale API", version: "1.0.0" },
      components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer", bearerFormat: "JWT" } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
}

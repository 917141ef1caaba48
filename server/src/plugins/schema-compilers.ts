import type { FastifyReply } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import type { App } from "../app-types.ts";

/**
 * Compiles each route's schemas at start-up. A response is parsed, which also strips undeclared fields. The type
 * provider's serializer would encode it instead, and Zod does not compile encoding.
 */
export function registerSchemaCompilers(app: App): void {
  app.setValidatorCompiler<z.ZodType>((route) => validatorCompiler({ ...route, schema: z.compile(route.schema) }));

  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (body) => JSON.stringify(compiledSchema.parse(body));
  });
}

/** For a body that is already validated. A route's typed `reply` accepts only the object of its response schema. */
export function sendSerializedJson(reply: FastifyReply, json: Buffer): FastifyReply {
  return reply.type("application/json; charset=utf-8").send(json);
}

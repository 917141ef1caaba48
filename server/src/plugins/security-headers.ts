import cors from "@fastify/cors";
import createHelmetMiddleware from "helmet";
import type { App } from "../app-types.ts";
import type { ServerConfig } from "../config.ts";

const PREFLIGHT_MAX_AGE_SEC = 7200;

export async function registerSecurityHeaders(app: App, config: ServerConfig): Promise<void> {
  // @fastify/helmet would build this middleware again for each request.
  const setSecurityHeaders = createHelmetMiddleware({
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
    // Media files are loaded by pages of other origins, such as the browser preview.
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });
  app.addHook("onRequest", (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));

  if (config.CORS_ORIGINS.length === 0) return;
  await app.register(cors, {
    origin: config.CORS_ORIGINS,
    methods: ["GET", "HEAD", "POST", "PUT", "DELETE"],
    exposedHeaders: ["accept-ranges", "content-range", "etag", "retry-after"],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
    strictPreflight: false,
  });
}

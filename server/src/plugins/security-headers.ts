import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import type { App } from "../app-types.ts";
import type { ServerConfig } from "../config.ts";

const PREFLIGHT_MAX_AGE_SEC = 7200;

export async function registerSecurityHeaders(app: App, config: ServerConfig): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
    // Media files are loaded by pages of other origins, such as the browser preview.
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });

  if (config.CORS_ORIGINS.length === 0) return;
  await app.register(cors, {
    origin: config.CORS_ORIGINS,
    methods: ["GET", "HEAD", "POST", "PUT", "DELETE"],
    exposedHeaders: ["accept-ranges", "content-range", "etag", "retry-after"],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
    strictPreflight: false,
  });
}

import assert from "node:assert";
import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from "node:http";
import { Socket } from "node:net";
import cors from "@fastify/cors";
import createHelmetMiddleware from "helmet";
import type { App } from "../app-types.ts";
import type { ServerConfig } from "../config.ts";

const PREFLIGHT_MAX_AGE_SEC = 7200;

/** The headers do not depend on the request, so the middleware runs once instead of for each response. */
function buildSecurityHeaders(): OutgoingHttpHeaders {
  const setSecurityHeaders = createHelmetMiddleware({
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
    // Media files are loaded by pages of other origins, such as the browser preview.
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  setSecurityHeaders(response.req, response, assert.ifError);
  return { ...response.getHeaders() };
}

export async function registerSecurityHeaders(app: App, config: ServerConfig): Promise<void> {
  const securityHeaders = buildSecurityHeaders();
  app.addHook("onRequest", (_, reply, done) => {
    reply.headers(securityHeaders);
    done();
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

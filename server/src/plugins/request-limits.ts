import rateLimit from "@fastify/rate-limit";
import underPressure from "@fastify/under-pressure";
import { ApiError } from "../api-error.ts";
import type { App } from "../app-types.ts";
import type { ServerConfig } from "../config.ts";

const MAX_BODY_DEPTH = 16;

export const REQUEST_LIMIT_OPTIONS = {
  /** A route that needs more sets its own `bodyLimit`. */
  bodyLimit: 256 * 1024,
  /** The time in milliseconds that a client has to send its whole request. */
  requestTimeout: 60_000,
  /** The length of the longest track id. */
  routerOptions: { maxParamLength: 255 },
};

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

export async function registerRequestLimits(app: App, config: ServerConfig): Promise<void> {
  await app.register(underPressure, { maxEventLoopDelay: config.MAX_EVENT_LOOP_DELAY_MS });
  await app.register(rateLimit, { max: config.RATE_LIMIT_PER_MINUTE, timeWindow: "1 minute" });

  app.addHook("preValidation", (request, _, done) => {
    if (exceedsDepth(request.body, MAX_BODY_DEPTH)) {
      throw new ApiError("invalid_request", `body must be nested at most ${MAX_BODY_DEPTH} levels deep`);
    }
    done();
  });
}

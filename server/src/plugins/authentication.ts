import jwt from "@fastify/jwt";
import type { FastifyRequest } from "fastify";
import { ApiError } from "../api-error.ts";
import type { App, AppDependencies } from "../app-types.ts";
import { getUser } from "../modules/account/service.ts";
import { verifyToken } from "../modules/auth/tokens.ts";

/**
 * - `public`: the Authorization header is ignored.
 * - `optional`: the header may be absent, but a token that is sent must be valid.
 * - `required`: a guest's or an account's token. This is the default.
 * - `account`: an account's token.
 */
type AuthenticationMode = "public" | "optional" | "required" | "account";

declare module "fastify" {
  interface FastifyContextConfig {
    authentication?: AuthenticationMode;
  }

  interface FastifyRequest {
    /** Null on a `public` route, and on an `optional` route without a token. */
    userId: string | null;
  }
}

const DEFAULT_MODE = "required";

const OPENAPI_SECURITY_BY_MODE: Record<AuthenticationMode, Record<string, string[]>[]> = {
  public: [],
  optional: [{}, { bearerToken: [] }],
  required: [{ bearerToken: [] }],
  account: [{ bearerToken: [] }],
};

export async function registerAuthentication(app: App, { config, database }: AppDependencies): Promise<void> {
  await app.register(jwt, { secret: config.JWT_SECRET, verify: { algorithms: ["HS256"] } });
  app.decorateRequest("userId", null);

  app.addHook("onRoute", (route) => {
    const mode = route.config?.authentication ?? DEFAULT_MODE;
    route.schema = { ...route.schema, security: OPENAPI_SECURITY_BY_MODE[mode] };
  });

  app.addHook("onRequest", async (request, reply) => {
    const mode = request.routeOptions.config.authentication ?? DEFAULT_MODE;
    const { authorization } = request.headers;
    if (request.is404 || mode === "public") return;
    if (mode === "optional" && authorization === undefined) return;

    const userId = verifyToken(app.jwt, authorization?.match(/^Bearer (.+)$/i)?.[1]);
    if (userId === null) throw new ApiError("unauthorized", "The bearer token is missing, invalid or expired");

    const user = await getUser(database, userId);
    if (mode === "account" && user.provider === "guest") {
      throw new ApiError("account_required", "This route does not accept a guest token");
    }
    request.userId = user.id;
    // A phone's HTTP cache is keyed by URL, so it would keep one user's response for the next user.
    reply.header("cache-control", "private, no-store");
  });
}

/** For `required` and `account` routes, where authentication has already set `userId`. */
export function getUserId(request: Pick<FastifyRequest, "userId">): string {
  if (request.userId === null) throw new Error('getUserId needs a route with authentication "required" or "account"');
  return request.userId;
}

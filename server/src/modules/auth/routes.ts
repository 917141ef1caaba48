import type { App, AppDependencies } from "../../app-types.ts";
import { getUserId } from "../../plugins/authentication.ts";
import type { User } from "../account/schemas.ts";
import { createGuest, getUser, mergeGuestIntoAccount } from "../account/service.ts";
import { issueAppleNonce, signInWithApple } from "./apple-sign-in.ts";
import { sendSignInCode, signInWithCode } from "./email-sign-in.ts";
import {
  appleNonceSchema,
  appleSignInBodySchema,
  codeRequestBodySchema,
  codeRequestResultSchema,
  codeVerificationBodySchema,
  type Session,
  sessionSchema,
} from "./schemas.ts";
import { signToken, verifyToken } from "./tokens.ts";

// The limit is per route and IP address. It lets a tour group of 60 on one Wi-Fi network try three times each.
const SIGN_IN_ROUTE_CONFIG = { authentication: "public", rateLimit: { max: 180, timeWindow: "10 minutes" } } as const;

export function registerAuthRoutes(app: App, dependencies: AppDependencies): void {
  const { database } = dependencies;

  async function createSession(user: User, guestToken?: string): Promise<Session> {
    const guestId = verifyToken(app.jwt, guestToken);
    if (guestId !== null) await mergeGuestIntoAccount(database, guestId, user.id);
    return { token: signToken(app.jwt, user), user };
  }

  app.post(
    "/auth/code/request",
    {
      config: SIGN_IN_ROUTE_CONFIG,
      schema: {
        summary: "Email a sign-in code",
        body: codeRequestBodySchema,
        response: { 200: codeRequestResultSchema },
      },
    },
    (request) => sendSignInCode(dependencies, request.body),
  );

  app.post(
    "/auth/code/verify",
    {
      config: SIGN_IN_ROUTE_CONFIG,
      schema: {
        summary: "Sign in with an emailed code",
        body: codeVerificationBodySchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => createSession(await signInWithCode(dependencies, body), body.guestToken),
  );

  app.post(
    "/auth/apple/nonce",
    {
      config: SIGN_IN_ROUTE_CONFIG,
      schema: { summary: "Issue a single-use nonce for Sign in with Apple", response: { 200: appleNonceSchema } },
    },
    async () => ({ nonce: await issueAppleNonce(dependencies) }),
  );

  app.post(
    "/auth/apple",
    {
      config: SIGN_IN_ROUTE_CONFIG,
      schema: { summary: "Sign in with Apple", body: appleSignInBodySchema, response: { 200: sessionSchema } },
    },
    async ({ body }) => createSession(await signInWithApple(dependencies, body), body.guestToken),
  );

  app.post(
    "/auth/guest",
    {
      config: SIGN_IN_ROUTE_CONFIG,
      schema: { summary: "Create a guest who can own purchases", response: { 200: sessionSchema } },
    },
    async () => createSession(await createGuest(database)),
  );

  app.post(
    "/auth/refresh",
    { schema: { summary: "Exchange a valid token for one with a full lifetime", response: { 200: sessionSchema } } },
    async (request) => createSession(await getUser(database, getUserId(request))),
  );
}

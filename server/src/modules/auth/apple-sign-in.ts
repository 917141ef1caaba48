import { randomUUID } from "node:crypto";
import { ApiError } from "../../api-error.ts";
import type { AppDependencies } from "../../app-types.ts";
import { upsertUser } from "../account/repository.ts";
import type { User } from "../account/schemas.ts";
import type { AppleClient } from "./apple-client.ts";
import { consumeAppleNonce, insertAppleNonce } from "./repository.ts";

const NONCE_LIFETIME_MS = 600_000;

function assertAppleConfigured(appleClient: AppleClient | undefined): asserts appleClient is AppleClient {
  if (!appleClient) throw new ApiError("apple_unavailable", "Sign in with Apple is not configured on this server");
}

export async function issueAppleNonce({ database, appleClient }: AppDependencies): Promise<string> {
  assertAppleConfigured(appleClient);

  const nonce = randomUUID();
  await insertAppleNonce(database, nonce, new Date(Date.now() + NONCE_LIFETIME_MS));
  return nonce;
}

export async function signInWithApple(
  { database, appleClient }: AppDependencies,
  { identityToken, authorizationCode }: { identityToken: string; authorizationCode: string },
): Promise<User> {
  assertAppleConfigured(appleClient);

  const { subject, nonce, email } = await appleClient.verifyIdentityToken(identityToken);
  const isNonceValid = await consumeAppleNonce(database, nonce, new Date());
  if (!isNonceValid) throw new ApiError("apple_token_invalid", "The nonce claim is unknown, expired or already used");

  const encryptedAppleToken = await appleClient.exchangeAuthorizationCode(authorizationCode, subject);
  return upsertUser(database, { provider: "apple", subject, email, encryptedAppleToken });
}

import { createHash, createPrivateKey } from "node:crypto";
import {
  createRemoteJWKSet,
  decodeJwt,
  EncryptJWT,
  errors,
  jwtDecrypt,
  jwtVerify,
  type JWTVerifyGetKey,
  SignJWT,
} from "jose";
import { z } from "zod";
import { ApiError } from "../../api-error.ts";
import type { AppleConfig } from "./apple-config.ts";
import { emailSchema } from "./schemas.ts";

const APPLE_ISSUER = "https://appleid.apple.com";
const REQUEST_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

// Apple sends email_verified as a boolean or a string. It can be false for a work or school account.
const verifiedEmailClaimsSchema = z.object({ email: emailSchema, email_verified: z.literal([true, "true"]) });

interface AppleIdentity {
  subject: string;
  nonce: string;
  email: string | undefined;
}

/** Methods reject with `apple_token_invalid` for a bad credential, and with `apple_unavailable` for an outage. */
export interface AppleClient {
  verifyIdentityToken: (identityToken: string) => Promise<AppleIdentity>;
  /** Returns the refresh token of `subject`, encrypted for storage. */
  exchangeAuthorizationCode: (authorizationCode: string, subject: string) => Promise<string>;
  revokeToken: (encryptedToken: string) => Promise<void>;
}

/** The reason is in `code`, because logs omit error messages. Only a 400 response has an OAuth error body. */
async function readResponseError(response: Response): Promise<Error & { code: string }> {
  const code =
    response.status === 400 ? ((await response.json()) as { error: string }).error : `http_${response.status}`;
  return Object.assign(new Error(code), { code });
}

export function createAppleClient(config: AppleConfig, baseUrl = APPLE_ISSUER): AppleClient {
  const keySet = createRemoteJWKSet(new URL("/auth/keys", baseUrl), { timeoutDuration: REQUEST_TIMEOUT_MS });
  const privateKey = createPrivateKey(config.APPLE_PRIVATE_KEY);
  const encryptionKey = createHash("sha256").update(config.APPLE_TOKEN_SECRET).digest();

  const getVerificationKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await keySet(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError("apple_unavailable", "Apple's /auth/keys did not return a key set", { cause: error });
    }
  };

  function signClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: "ES256", kid: config.APPLE_KEY_ID })
      .setIssuer(config.APPLE_TEAM_ID)
      .setSubject(config.APPLE_CLIENT_ID)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(privateKey);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const credentials = { client_id: config.APPLE_CLIENT_ID, client_secret: await signClientSecret() };
    const response = await fetch(new URL(path, baseUrl), {
      method: "POST",
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch((error: unknown) => {
      throw new ApiError("apple_unavailable", `Apple's ${path} is unreachable`, { cause: error });
    });
    if (response.ok) return response;

    const cause = await readResponseError(response);
    const errorCode = cause.code === "invalid_grant" ? "apple_token_invalid" : "apple_unavailable";
    throw new ApiError(errorCode, `Apple's ${path} returned ${cause.code}`, { cause });
  }

  async function verifyIdentityToken(identityToken: string): Promise<AppleIdentity> {
    try {
      const { payload } = await jwtVerify<{ sub: string; nonce: string }>(identityToken, getVerificationKey, {
        algorithms: ["RS256"],
        issuer: APPLE_ISSUER,
        audience: config.APPLE_CLIENT_ID,
        requiredClaims: ["sub", "exp", "nonce"],
      });
      const email = verifiedEmailClaimsSchema.safeParse(payload).data?.email;
      return { subject: payload.sub, nonce: payload.nonce, email };
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new ApiError("apple_token_invalid", `identityToken failed verification: ${error.message}`);
    }
  }

  async function exchangeAuthorizationCode(authorizationCode: string, subject: string): Promise<string> {
    const response = await postForm("/auth/token", { grant_type: "authorization_code", code: authorizationCode });
    const tokens = tokenResponseSchema.parse(await response.json());
    if (decodeJwt(tokens.id_token).sub !== subject) {
      throw new ApiError("apple_token_invalid", "authorizationCode and identityToken belong to different users");
    }

    return new EncryptJWT({ refreshToken: tokens.refresh_token })
      .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
      .encrypt(encryptionKey);
  }

  async function revokeToken(encryptedToken: string): Promise<void> {
    const { payload } = await jwtDecrypt<{ refreshToken: string }>(encryptedToken, encryptionKey);
    await postForm("/auth/revoke", { token: payload.refreshToken, token_type_hint: "refresh_token" });
  }

  return { verifyIdentityToken, exchangeAuthorizationCode, revokeToken };
}

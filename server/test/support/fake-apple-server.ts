import { generateKeyPairSync, type KeyObject, randomUUID } from "node:crypto";
import Fastify from "fastify";
import { exportJWK, type JWTPayload, jwtVerify, SignJWT } from "jose";

const ISSUER = "https://appleid.apple.com";
const KEY_ID = "apple-key";

/** Apple's key set, token and revocation endpoints on loopback, as the Sign in with Apple REST API defines them. */
export async function startFakeAppleServer() {
  const appleKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const developerKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const config = {
    APPLE_CLIENT_ID: "com.example.waytale",
    APPLE_TEAM_ID: "TEAM123456",
    APPLE_KEY_ID: "KEY1234567",
    APPLE_PRIVATE_KEY: developerKeys.privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
    APPLE_TOKEN_SECRET: "test-apple-token-secret-0123456789abcdef",
  };
  const subjectByAuthorizationCode = new Map<string, string>();
  const state = { isAvailable: true, revokedTokens: [] as string[] };

  function signIdentityToken(claims: JWTPayload, key: KeyObject = appleKeys.privateKey) {
    const exp = Math.floor(Date.now() / 1000) + 600;
    return new SignJWT({ iss: ISSUER, aud: config.APPLE_CLIENT_ID, exp, ...claims })
      .setProtectedHeader({ alg: "RS256", kid: KEY_ID })
      .sign(key);
  }

  function issueAuthorizationCode(subject: string) {
    const code = randomUUID();
    subjectByAuthorizationCode.set(code, subject);
    return code;
  }

  async function isClientAuthenticated(form: Record<string, string>) {
    const claims = { issuer: config.APPLE_TEAM_ID, subject: config.APPLE_CLIENT_ID, audience: ISSUER };
    const options = { ...claims, requiredClaims: ["iat", "exp"] };
    const result = await jwtVerify(form.client_secret, developerKeys.publicKey, options).catch(() => null);
    return result?.protectedHeader.kid === config.APPLE_KEY_ID && form.client_id === config.APPLE_CLIENT_ID;
  }

  const server = Fastify();
  server.addContentTypeParser("application/x-www-form-urlencoded", { parseAs: "string" }, (_, body, done) => {
    done(null, Object.fromEntries(new URLSearchParams(body.toString())));
  });
  server.addHook("onRequest", async (_, reply) => {
    if (!state.isAvailable) return reply.code(503).send();
  });

  server.get("/auth/keys", async () => ({
    keys: [{ ...(await exportJWK(appleKeys.publicKey)), kid: KEY_ID, alg: "RS256", use: "sig" }],
  }));

  server.post<{ Body: Record<string, string> }>("/auth/token", async ({ body }, reply) => {
    if (!(await isClientAuthenticated(body))) return reply.code(400).send({ error: "invalid_client" });
    if (body.grant_type !== "authorization_code") return reply.code(400).send({ error: "unsupported_grant_type" });
    const subject = subjectByAuthorizationCode.get(body.code);
    if (!subjectByAuthorizationCode.delete(body.code)) return reply.code(400).send({ error: "invalid_grant" });
    return {
      access_token: `access-${subject}`,
      token_type: "Bearer",
      expires_in: 3600,
      refresh_token: `refresh-${subject}`,
      id_token: await signIdentityToken({ sub: subject }),
    };
  });

  server.post<{ Body: Record<string, string> }>("/auth/revoke", async ({ body }, reply) => {
    if (!(await isClientAuthenticated(body))) return reply.code(400).send({ error: "invalid_client" });
    state.revokedTokens.push(body.token);
    return reply.send();
  });

  const url = await server.listen({ host: "127.0.0.1", port: 0 });
  return { url, config, state, signIdentityToken, issueAuthorizationCode, close: () => server.close() };
}

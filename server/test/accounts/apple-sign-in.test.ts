import { generateKeyPairSync, type KeyObject, randomUUID } from "node:crypto";
import { decodeProtectedHeader, type JWTPayload } from "jose";
import { afterAll, afterEach, describe, expect, it } from "vitest";
import { runAccountMaintenance } from "../../src/modules/account/maintenance.ts";
import { findEncryptedAppleToken } from "../../src/modules/account/repository.ts";
import { createAppleClient } from "../../src/modules/auth/apple-client.ts";
import { parseAppleConfig } from "../../src/modules/auth/apple-config.ts";
import { createAccountFixture } from "../support/account-fixture.ts";
import { startFakeAppleServer } from "../support/fake-apple-server.ts";
import { advanceClock, MINUTE_MS } from "../support/test-clock.ts";
import { buildBearerHeaders, generateEmail } from "../support/test-users.ts";

const apple = await startFakeAppleServer();
const appleClient = createAppleClient(apple.config, apple.url);
const fixture = await createAccountFixture({ appleClient });
const { app, database } = fixture;
afterAll(apple.close);
afterAll(fixture.destroyApp);
afterEach(() => {
  apple.state.isAvailable = true;
});

async function createCredential(claims: JWTPayload = {}, signingKey?: KeyObject) {
  const sub = claims.sub ?? randomUUID();
  const { nonce } = (await app.inject({ method: "POST", url: "/auth/apple/nonce" })).json();
  const identityToken = await apple.signIdentityToken({ sub, nonce, email_verified: true, ...claims }, signingKey);
  return { identityToken, authorizationCode: apple.issueAuthorizationCode(sub) };
}

function postCredential(body: object, instance = app) {
  return instance.inject({ method: "POST", url: "/auth/apple", body });
}

async function signInWithClaims(claims: JWTPayload) {
  return (await postCredential(await createCredential(claims))).json();
}

function deleteAccount(token: string) {
  return app.inject({ method: "DELETE", url: "/account", headers: buildBearerHeaders(token) });
}

describe("accounts", () => {
  it("keys the account on sub, and keeps its address when a later token omits it", async () => {
    const firstSession = await signInWithClaims({ sub: "returning-user", email: "ana@example.com" });

    const secondSession = await signInWithClaims({ sub: "returning-user" });

    expect(secondSession.user).toEqual({ id: firstSession.user.id, provider: "apple", email: "ana@example.com" });
  });

  it.each([
    [true, "ana@example.com"],
    ["true", "ana@example.com"],
    [false, null],
    ["false", null],
  ])("with email_verified %j, stores the address as %j", async (claimValue, expectedEmail) => {
    const session = await signInWithClaims({ email: "ana@example.com", email_verified: claimValue });

    expect(session.user.email).toBe(expectedEmail);
  });

  it("keeps an Apple account separate from the email account of the same address", async () => {
    const email = generateEmail();
    const emailUser = await fixture.signIn(email);

    const session = await signInWithClaims({ email });

    expect(session.user.id).not.toBe(emailUser.id);
  });

  it("stores the refresh token encrypted", async () => {
    const session = await signInWithClaims({});

    const storedToken = await findEncryptedAppleToken(database, session.user.id);

    expect(decodeProtectedHeader(String(storedToken))).toEqual({ alg: "dir", enc: "A256GCM" });
  });
});

describe("verification", () => {
  it.each([
    ["another issuer", { iss: "https://example.com" }],
    ["another audience", { aud: "com.example.other" }],
    ["a past expiry", { exp: 1 }],
    ["no expiry", { exp: undefined }],
    ["no nonce", { nonce: undefined }],
    ["a nonce that was not issued", { nonce: "unknown" }],
  ])("refuses an identity token with %s", async (_, claims) => {
    const response = await postCredential(await createCredential(claims));

    expect(response.json().code).toBe("apple_token_invalid");
  });

  it("refuses an identity token signed with another key", async () => {
    const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

    const response = await postCredential(await createCredential({}, privateKey));

    expect(response.json().code).toBe("apple_token_invalid");
  });

  it("refuses an identity token that is not a JWT", async () => {
    const response = await postCredential({ identityToken: "text", authorizationCode: "text" });

    expect(response.json().code).toBe("apple_token_invalid");
  });

  it("refuses a nonce that was already used", async () => {
    const credential = await createCredential({ sub: "replayed-user" });
    await postCredential(credential);

    const response = await postCredential({
      ...credential,
      authorizationCode: apple.issueAuthorizationCode("replayed-user"),
    });

    expect(response.json().code).toBe("apple_token_invalid");
  });

  it("refuses a nonce after 10 minutes", async () => {
    const credential = await createCredential({ exp: Math.floor(Date.now() / 1000) + 3600 });
    advanceClock(10 * MINUTE_MS);

    const response = await postCredential(credential);

    expect(response.json().code).toBe("apple_token_invalid");
  });

  it.each([
    ["Apple did not issue", "unknown"],
    ["belongs to another user", apple.issueAuthorizationCode("another-user")],
  ])("refuses an authorization code that %s", async (_, authorizationCode) => {
    const response = await postCredential({ ...(await createCredential()), authorizationCode });

    expect(response.json().code).toBe("apple_token_invalid");
  });

  it("reports apple_unavailable when the key set cannot be fetched", async () => {
    const instance = await fixture.startInstance({ appleClient: createAppleClient(apple.config, apple.url) });
    apple.state.isAvailable = false;

    const response = await postCredential(await createCredential(), instance);

    expect(response.json().code).toBe("apple_unavailable");
  });

  it("reports apple_unavailable when Sign in with Apple is not configured", async () => {
    const instance = await fixture.startInstance({ appleClient: undefined });

    const response = await instance.inject({ method: "POST", url: "/auth/apple/nonce" });

    expect(response.json().code).toBe("apple_unavailable");
  });
});

describe("account deletion", () => {
  it("revokes the refresh token", async () => {
    const { token } = await signInWithClaims({ sub: "deleted-user" });

    await deleteAccount(token);

    expect(apple.state.revokedTokens).toContain("refresh-deleted-user");
  });

  it("succeeds while Apple is unavailable", async () => {
    const { token } = await signInWithClaims({});
    apple.state.isAvailable = false;

    const response = await deleteAccount(token);

    expect(response.statusCode).toBe(204);
  });

  it("retries a failed revocation until it has succeeded once", async () => {
    const { token } = await signInWithClaims({ sub: "retried-user" });
    apple.state.isAvailable = false;
    await deleteAccount(token);
    apple.state.isAvailable = true;

    await runAccountMaintenance({ database, appleClient }, app.log);
    await runAccountMaintenance({ database, appleClient }, app.log);

    expect(apple.state.revokedTokens.filter((revokedToken) => revokedToken === "refresh-retried-user")).toHaveLength(1);
  });
});

describe("configuration", () => {
  it("is absent when no variable is set", () => {
    expect(parseAppleConfig({ APPLE_CLIENT_ID: "" })).toBeUndefined();
  });

  it.each(Object.keys(apple.config))("is refused without %s", (name) => {
    expect(() => parseAppleConfig({ ...apple.config, [name]: undefined })).toThrow(`${name}: must be set`);
  });

  it("accepts a private key with escaped line breaks", () => {
    const escapedKey = apple.config.APPLE_PRIVATE_KEY.replaceAll("\n", "\\n");

    expect(parseAppleConfig({ ...apple.config, APPLE_PRIVATE_KEY: escapedKey })).toEqual(apple.config);
  });

  it("refuses a file path as the private key", () => {
    expect(() => parseAppleConfig({ ...apple.config, APPLE_PRIVATE_KEY: "AuthKey.p8" })).toThrow(
      "APPLE_PRIVATE_KEY: must be the PEM text of the .p8 key file",
    );
  });
});

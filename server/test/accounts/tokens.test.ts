import { SignJWT, UnsecuredJWT } from "jose";
import { afterAll, expect, it } from "vitest";
import { createTestApp } from "../support/test-app.ts";
import { advanceClock, DAY_MS } from "../support/test-clock.ts";
import { buildBearerHeaders, createTestGuest, createTestUser } from "../support/test-users.ts";

const { app, database, destroyApp } = await createTestApp();
afterAll(destroyApp);

function getEntitlement(token: string) {
  return app.inject({ url: "/entitlement", headers: buildBearerHeaders(token) });
}

function refreshToken(token: string) {
  return app.inject({ method: "POST", url: "/auth/refresh", headers: buildBearerHeaders(token) });
}

it.each([
  { elapsedDays: 89, expectedStatus: 200 },
  { elapsedDays: 91, expectedStatus: 401 },
])("answers $expectedStatus to an account's token after $elapsedDays days", async ({ elapsedDays, expectedStatus }) => {
  const { token } = await createTestUser(app, database);
  advanceClock(elapsedDays * DAY_MS);

  const response = await getEntitlement(token);

  expect(response.statusCode).toBe(expectedStatus);
});

it("accepts a refreshed token after the original has expired", async () => {
  const user = await createTestUser(app, database);
  advanceClock(80 * DAY_MS);
  const { token } = (await refreshToken(user.token)).json();
  advanceClock(80 * DAY_MS);

  const response = await getEntitlement(token);

  expect(response.json().userId).toBe(user.id);
});

it("does not refresh an expired token", async () => {
  const { token } = await createTestUser(app, database);
  advanceClock(91 * DAY_MS);

  const response = await refreshToken(token);

  expect(response.statusCode).toBe(401);
});

it("refreshes a guest's token after five years without use", async () => {
  const guest = await createTestGuest(app);
  advanceClock(5 * 365 * DAY_MS);

  const response = await refreshToken(guest.token);

  expect(response.json().user).toEqual({ id: guest.id, provider: "guest", email: null });
});

it("refuses a token signed with another secret", async () => {
  const user = await createTestUser(app, database);
  const token = await new SignJWT({ sub: user.id }).setProtectedHeader({ alg: "HS256" }).sign(Buffer.alloc(32, 1));

  const response = await getEntitlement(token);

  expect(response.statusCode).toBe(401);
});

it("refuses an unsigned token", async () => {
  const user = await createTestUser(app, database);

  const response = await getEntitlement(new UnsecuredJWT({ sub: user.id }).encode());

  expect(response.statusCode).toBe(401);
});

it.each(["/trips", "/history"])("refuses a guest's token on %s", async (url) => {
  const { headers } = await createTestGuest(app);

  const response = await app.inject({ url, headers });

  expect(response.json().code).toBe("account_required");
});

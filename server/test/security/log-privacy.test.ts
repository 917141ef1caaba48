import { afterAll, beforeEach, expect, it } from "vitest";
import { createDatabaseClient } from "../../src/database/connection.ts";
import { createAccountFixture } from "../support/account-fixture.ts";
import { buildBearerHeaders, createTestUser } from "../support/test-users.ts";
import { buildTrip, buildTripStop } from "../support/user-data-builders.ts";

const POSITION = { lat: 43.731142, lng: 7.420165 };
const COORDINATE_PATTERN = /43\.7|7\.4/;

const logLines: string[] = [];
const fixture = await createAccountFixture({
  environment: { LOG_LEVEL: "debug" },
  logStream: { write: (line) => logLines.push(line) },
});
const { app, database, startInstance } = fixture;
afterAll(fixture.destroyApp);
beforeEach(() => {
  logLines.length = 0;
});

/** Omits the fields whose digits could match a sign-in code by chance. */
function readLog() {
  return JSON.stringify(logLines.map((line) => ({ ...JSON.parse(line), time: null, pid: null, hostname: null })));
}

it("logs a sign-in without its address, code or token", async () => {
  const email = "private.person@example.com";
  const code = await fixture.requestCode(email);
  const { token } = (await fixture.verifyCode({ email, code })).json();

  await app.inject({ url: "/entitlement", headers: buildBearerHeaders(token) });

  expect(readLog()).toContain("/auth/code/verify");
  expect([email, code, token].filter((secret) => readLog().includes(secret))).toEqual([]);
});

it.each([
  ["a successful request", "/nearby?kind=food&lat=43.731142&lng=7.420165", 200],
  ["an invalid request", "/nearby?kind=fuel&lat=43.731142&lng=7.420165", 400],
  ["an unknown path", "/unknown/43.731142,7.420165?lat=43.731142", 404],
])("logs %s without its coordinates", async (_, url, expectedStatus) => {
  await app.inject(url);

  expect(readLog()).toContain(`"statusCode":${expectedStatus}`);
  expect(readLog()).not.toMatch(COORDINATE_PATTERN);
});

it("logs a trip upload without the coordinates of its stops", async () => {
  const { headers } = await createTestUser(app, database);
  const trip = buildTrip({ stops: [buildTripStop(POSITION)] });

  await app.inject({ method: "PUT", url: `/trips/${trip.id}`, headers, body: trip });

  expect(readLog()).toContain("/trips/:id");
  expect(readLog()).not.toMatch(COORDINATE_PATTERN);
});

it("logs a failed query without the coordinates in its SQL", async () => {
  await using unselectedDatabase = createDatabaseClient(new URL("/", fixture.databaseUrl).href);
  const instance = await startInstance({ database: unselectedDatabase });

  await instance.inject("/nearby?kind=food&lat=43.731142&lng=7.420165");

  expect(readLog()).toContain("ER_NO_DB_ERROR");
  expect(readLog()).not.toMatch(COORDINATE_PATTERN);
});

it("logs a mail error without the address and the message that it quotes", async () => {
  const instance = await startInstance({
    mailer: { sendMail: ({ to, subject }) => Promise.reject(new Error(`550 <${to}> rejected: ${subject}`)) },
  });

  await instance.inject({ method: "POST", url: "/auth/code/request", body: { email: "bounced@example.com" } });

  expect(readLog()).toContain("Request failed");
  expect(readLog()).not.toMatch(/bounced@|\d{6} is your/);
});

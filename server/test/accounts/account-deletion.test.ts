import { afterAll, expect, it } from "vitest";
import { deleteUser } from "../../src/modules/account/repository.ts";
import { createAccountFixture } from "../support/account-fixture.ts";
import { createTestUser } from "../support/test-users.ts";
import { buildHistoryEntry, buildTrip } from "../support/user-data-builders.ts";

const { app, database, signIn, destroyApp } = await createAccountFixture();
afterAll(destroyApp);

function createTrip(headers: Record<string, string>) {
  const trip = buildTrip();
  return app.inject({ method: "PUT", url: `/trips/${trip.id}`, headers, body: trip });
}

function deleteAccount(headers: Record<string, string>) {
  return app.inject({ method: "DELETE", url: "/account", headers });
}

async function createUserWithData() {
  const user = await createTestUser(app, database, { durationDays: 7 });
  await createTrip(user.headers);
  await app.inject({
    method: "POST",
    url: "/history",
    headers: user.headers,
    body: { entries: [buildHistoryEntry()] },
  });
  return user;
}

async function countUserRows(userId: string) {
  const users = await database.selectFrom("users").select("id").where("id", "=", userId).execute();
  const rowCounts: Record<string, number> = { users: users.length };
  for (const table of ["trips", "historyEntries", "entitlementGrants"] as const) {
    rowCounts[table] = (
      await database.selectFrom(table).select("userId").where("userId", "=", userId).execute()
    ).length;
  }
  return rowCounts;
}

it("removes the account, its trips, its history and its entitlement link", async () => {
  const user = await createUserWithData();

  await deleteAccount(user.headers);

  expect(await countUserRows(user.id)).toEqual({ users: 0, trips: 0, historyEntries: 0, entitlementGrants: 0 });
});

it("keeps another account's data", async () => {
  const user = await createUserWithData();
  const otherUser = await createUserWithData();

  await deleteAccount(user.headers);

  expect(await countUserRows(otherUser.id)).toEqual({ users: 1, trips: 1, historyEntries: 1, entitlementGrants: 1 });
});

it("answers 401 to a deleted account's token and creates nothing", async () => {
  const user = await createTestUser(app, database);
  await deleteAccount(user.headers);

  const response = await createTrip(user.headers);

  expect(response.statusCode).toBe(401);
  expect(await countUserRows(user.id)).toMatchObject({ users: 0, trips: 0 });
});

it("reports account_deleted to the account's other phones", async () => {
  const { headers } = await createTestUser(app, database);
  await deleteAccount(headers);

  const response = await app.inject({ url: "/entitlement", headers });

  expect(response.json().code).toBe("account_deleted");
});

it("reports unauthorized for a user that is missing without an account deletion", async () => {
  const { id, headers } = await createTestUser(app, database);
  await deleteUser(database, id);

  const response = await app.inject({ url: "/entitlement", headers });

  expect(response.json().code).toBe("unauthorized");
});

it("leaves no trip from writes that are concurrent with the deletion", async () => {
  const { id, headers } = await createTestUser(app, database);

  const responses = await Promise.all([createTrip(headers), deleteAccount(headers), createTrip(headers)]);

  expect(responses.filter((response) => response.statusCode >= 500)).toEqual([]);
  expect(await countUserRows(id)).toMatchObject({ users: 0, trips: 0 });
});

it("keeps the old token invalid after the address signs in again", async () => {
  const user = await createTestUser(app, database);
  await deleteAccount(user.headers);
  await signIn(user.email);

  const response = await app.inject({ url: "/trips", headers: user.headers });

  expect(response.statusCode).toBe(401);
});

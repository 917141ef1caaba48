import { afterAll, expect, it } from "vitest";
import { upsertHistoryEntries } from "../../src/modules/history/repository.ts";
import type { HistoryEntry } from "../../src/modules/history/schemas.ts";
import { runConcurrently } from "../support/run-concurrently.ts";
import { createTestApp } from "../support/test-app.ts";
import { createTestUser } from "../support/test-users.ts";
import { buildHistoryEntry } from "../support/user-data-builders.ts";

const { app, database, destroyApp } = await createTestApp();
afterAll(destroyApp);

const earlierEntry = buildHistoryEntry({ positionSec: 60, updatedAt: "2027-01-01T10:00:00.001Z" });
const laterEntry = { ...earlierEntry, positionSec: 20, updatedAt: "2027-01-01T10:00:00.002Z" };

async function createHistoryClient() {
  const { id, headers } = await createTestUser(app, database);
  return {
    userId: id,
    postEntries: (entries: HistoryEntry[]) =>
      app.inject({ method: "POST", url: "/history", headers, body: { entries } }),
    listChanges: async (cursor?: string) =>
      (await app.inject({ url: "/history", headers, query: cursor ? { cursor } : {} })).json(),
  };
}

function buildEntries(entryCount: number) {
  return Array.from({ length: entryCount }, () => buildHistoryEntry());
}

it("returns every field of an uploaded entry", async () => {
  const client = await createHistoryClient();
  const entry = buildHistoryEntry({ title: "断桥残雪 🌉" });

  await client.postEntries([entry]);

  expect((await client.listChanges()).entries).toEqual([entry]);
});

it("stores a batch once when it arrives twice concurrently", async () => {
  const client = await createHistoryClient();
  const entries = buildEntries(3);

  await Promise.all([client.postEntries(entries), client.postEntries(entries)]);

  expect(await client.listChanges()).toEqual({ entries, nextCursor: "3", hasMore: false });
});

it.each([
  ["in order", [[earlierEntry], [laterEntry]]],
  ["in reverse order", [[laterEntry], [earlierEntry]]],
  ["in one batch", [[laterEntry, earlierEntry]]],
])("keeps the position with the later updatedAt when versions arrive %s", async (_, batches) => {
  const client = await createHistoryClient();

  for (const batch of batches) await client.postEntries(batch);

  expect((await client.listChanges()).entries).toMatchObject([{ positionSec: 20 }]);
});

it.each([
  [10, 30],
  [30, 10],
])("keeps the greater of positions %i and %i with the same updatedAt", async (firstPositionSec, secondPositionSec) => {
  const client = await createHistoryClient();
  const entry = buildHistoryEntry({ positionSec: firstPositionSec });
  await client.postEntries([entry]);

  await client.postEntries([{ ...entry, positionSec: secondPositionSec }]);

  expect((await client.listChanges()).entries).toMatchObject([{ positionSec: 30 }]);
});

it("returns only the entry that changed after the cursor", async () => {
  const client = await createHistoryClient();
  await client.postEntries([earlierEntry, buildHistoryEntry()]);
  const { nextCursor } = await client.listChanges();
  await client.postEntries([laterEntry]);

  const page = await client.listChanges(nextCursor);

  expect(page.entries).toEqual([laterEntry]);
});

it("pages 201 entries as 200 and 1", async () => {
  const client = await createHistoryClient();
  await client.postEntries(buildEntries(200));
  await client.postEntries(buildEntries(1));

  const firstPage = await client.listChanges();
  const secondPage = await client.listChanges(firstPage.nextCursor);

  expect(firstPage.entries.length).toBe(200);
  expect(firstPage.hasMore).toBe(true);
  expect(secondPage.entries.length).toBe(1);
  expect(secondPage.hasMore).toBe(false);
});

it("keeps two users' entries separate when they share an id", async () => {
  const client = await createHistoryClient();
  const otherClient = await createHistoryClient();
  await client.postEntries([earlierEntry]);

  await otherClient.postEntries([laterEntry]);

  expect((await client.listChanges()).entries).toEqual([earlierEntry]);
});

it("accepts concurrent batches from ten users", async () => {
  const clients = await runConcurrently(10, createHistoryClient);

  const responses = await Promise.all(clients.map((client) => client.postEntries(buildEntries(50))));

  expect(responses.filter((response) => response.statusCode !== 204)).toEqual([]);
});

it("drops only the oldest entry when a user has 10,001", async () => {
  const client = await createHistoryClient();
  const entries = buildEntries(10_000).map((entry, index) => ({ ...entry, title: `Entry ${index + 1}` }));
  await upsertHistoryEntries(database, client.userId, entries);

  await client.postEntries([buildHistoryEntry()]);

  expect((await client.listChanges()).entries[0].title).toBe("Entry 2");
});

it("accepts an empty batch", async () => {
  const client = await createHistoryClient();

  const response = await client.postEntries([]);

  expect(response.statusCode).toBe(204);
});

it.each([
  ["201 entries", buildEntries(201)],
  ["a negative position", [buildHistoryEntry(), buildHistoryEntry({ positionSec: -1 })]],
])("refuses a batch with %s and stores nothing", async (_, entries) => {
  const client = await createHistoryClient();

  const response = await client.postEntries(entries);

  expect(response.json().code).toBe("invalid_request");
  expect((await client.listChanges()).entries).toEqual([]);
});

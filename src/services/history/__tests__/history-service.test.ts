import { resumePositionsAtom } from "@/atoms/playback-atoms";
import { createHistoryRepository } from "@/db/history-repository";
import { createAccountFixture } from "@/test/account-fixture";
import { buildHistoryEntry } from "@/test/builders/history";
import { serveHistory } from "@/test/fake-api/serve-history";
import { flushPromises } from "@/test/flush-promises";

const LATER_TIME = "2027-04-10T10:00:00.000Z";

async function createHistoryFixture() {
  const fixture = await createAccountFixture();
  const getServerEntries = serveHistory(fixture.server);
  return { ...fixture, getServerEntries, repository: createHistoryRepository(fixture.database) };
}

function buildEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, index) => buildHistoryEntry(index + 1));
}

it("uploads a guest's history at sign-in", async () => {
  const { getServerEntries, repository, signIn } = await createHistoryFixture();
  await repository.insertEntry("guest", buildHistoryEntry(1));

  await signIn();

  expect(getServerEntries("user-ana")).toMatchObject([{ id: "entry-1" }]);
});

it("uploads more than one batch, each entry once", async () => {
  const { getServerEntries, history, repository, signIn } = await createHistoryFixture();
  for (const entry of buildEntries(201)) await repository.insertEntry("guest", entry);

  await signIn();
  await history.syncHistory();

  expect(getServerEntries("user-ana")).toHaveLength(201);
});

it("downloads every page of an account's history", async () => {
  const { getServerEntries, repository, signIn } = await createHistoryFixture();
  getServerEntries("user-ana").push(...buildEntries(201));

  await signIn();

  expect(await repository.listLatestEntries("user-ana", { limit: 500, offset: 0 })).toHaveLength(201);
});

it.each([
  { cursor: undefined, expectedCount: 50, expectedCursor: "50" },
  { cursor: "50", expectedCount: 1, expectedCursor: null },
])("lists $expectedCount of 51 entries at the cursor $cursor", async ({ cursor, expectedCount, expectedCursor }) => {
  const { history, repository } = await createHistoryFixture();
  for (const entry of buildEntries(51)) await repository.insertEntry("guest", entry);

  const page = await history.listEntries("guest", cursor);

  expect(page.entries).toHaveLength(expectedCount);
  expect(page.nextCursor).toBe(expectedCursor);
});

it("offers the resume position that another phone saved", async () => {
  const { getServerEntries, signIn, store } = await createHistoryFixture();
  getServerEntries("user-ana").push(buildHistoryEntry(1, { positionSec: 25 }));

  await signIn();

  expect(store.get(resumePositionsAtom)).toEqual({ "track-1": 25 });
});

it("leaves a position that was saved during an upload unsynced", async () => {
  const { history, repository, server, signIn, auth } = await createHistoryFixture();
  await signIn();
  await repository.insertEntry("user-ana", buildHistoryEntry(1, { positionSec: 10 }));
  server.addPrivateRoute("POST", "/history", async () => {
    await repository.updateEntry(buildHistoryEntry(1, { positionSec: 15, updatedAt: LATER_TIME }));
    return new Response(null, { status: 204 });
  });

  await history.syncHistory();

  expect(await auth.hasUnsyncedChanges()).toBe(true);
});

it("uploads on reconnect what was played offline", async () => {
  const { adapters, getServerEntries, repository, signIn } = await createHistoryFixture();
  await signIn();
  adapters.network.setCondition("offline");
  await repository.insertEntry("user-ana", buildHistoryEntry(1));

  adapters.network.setCondition("online");
  await flushPromises();

  expect(getServerEntries("user-ana")).toHaveLength(1);
});

it("uploads after a new sign-in what an expired token could not", async () => {
  const { getServerEntries, history, repository, server, signIn } = await createHistoryFixture();
  await signIn();
  await repository.insertEntry("user-ana", buildHistoryEntry(1));
  server.expireTokens();
  await history.syncHistory().catch(() => undefined);

  await signIn();

  expect(getServerEntries("user-ana")).toHaveLength(1);
});

describe("when one user signs out with unsynced history and another signs in", () => {
  async function switchUsers() {
    const fixture = await createHistoryFixture();
    await fixture.signIn("ana@example.com");
    await fixture.repository.insertEntry("user-ana", buildHistoryEntry(1));
    await fixture.auth.signOut();
    await fixture.signIn("ben@example.com");
    return fixture;
  }

  it("does not show it to the second user", async () => {
    const { history } = await switchUsers();

    expect(await history.listEntries("user-ben")).toEqual({ entries: [], nextCursor: null });
  });

  it("does not upload it for the second user", async () => {
    const { getServerEntries } = await switchUsers();

    expect(getServerEntries("user-ben")).toEqual([]);
  });
});

it("deletes the local history with the account", async () => {
  const { auth, history, repository, signIn } = await createHistoryFixture();
  await signIn();
  await repository.insertEntry("user-ana", buildHistoryEntry(1));

  await auth.deleteAccount();

  expect(await history.listEntries("user-ana")).toEqual({ entries: [], nextCursor: null });
});

it("stores no page that arrives after the account is deleted", async () => {
  const { auth, history, server, signIn } = await createHistoryFixture();
  await signIn();
  server.addPrivateRoute("GET", "/history", async () => {
    await auth.deleteAccount();
    return { entries: [buildHistoryEntry(1)], nextCursor: "1", hasMore: false };
  });

  await history.syncHistory();

  expect(await history.listEntries("user-ana")).toEqual({ entries: [], nextCursor: null });
});

import { createServices } from "@/app/create-services";
import { ownerIdAtom, sessionAtom } from "@/atoms/session-atom";
import { DAY_MS } from "@/constants/units";
import { createAccountFixture, PAID_CONTENT } from "@/test/account-fixture";
import { enterForeground } from "@/test/app-lifecycle";
import { flushPromises } from "@/test/flush-promises";

async function createSignedInFixture() {
  const fixture = await createAccountFixture();
  await fixture.signIn();
  return fixture;
}

it("stays signed in after a restart without a network", async () => {
  const { adapters } = await createSignedInFixture();
  adapters.network.setCondition("offline");

  const { session } = await createServices(adapters);

  expect(session.getAccountClient()?.userId).toBe("user-ana");
});

it("keeps the token out of SQLite", async () => {
  const { adapters, database } = await createSignedInFixture();

  const documents = await database.getAllAsync("SELECT json FROM documents", []);

  expect(JSON.stringify(documents)).not.toContain(await adapters.tokenStore.readToken());
});

it("deletes a token that survived a reinstall", async () => {
  const { tokenStore } = (await createSignedInFixture()).adapters;

  await createAccountFixture({ tokenStore });

  expect(await tokenStore.readToken()).toBeNull();
});

describe("when the secure store is locked at start-up", () => {
  it("stays signed in", async () => {
    const { adapters } = await createSignedInFixture();
    adapters.tokenStore.setLocked(true);

    const { store } = await createServices(adapters);

    expect(store.get(sessionAtom).status).toBe("signed-in");
  });

  it("reads the token on the next foreground", async () => {
    const { adapters } = await createSignedInFixture();
    adapters.tokenStore.setLocked(true);
    const { session } = await createServices(adapters);
    adapters.tokenStore.setLocked(false);

    await enterForeground(adapters);

    expect(session.getAccountClient()?.userId).toBe("user-ana");
  });
});

it.each([
  [9, false],
  [11, true],
])("on foreground after %d days, has replaced the stored token: %s", async (dayCount, isReplaced) => {
  const { adapters } = await createSignedInFixture();
  const oldToken = await adapters.tokenStore.readToken();
  adapters.clock.advanceTime(dayCount * DAY_MS);

  await enterForeground(adapters);

  expect((await adapters.tokenStore.readToken()) !== oldToken).toBe(isReplaced);
});

it("stays signed in offline when the device clock is past the token's expiry", async () => {
  const { adapters, store } = await createSignedInFixture();
  adapters.network.setCondition("offline");
  adapters.clock.advanceTime(365 * DAY_MS);

  await enterForeground(adapters);

  expect(store.get(sessionAtom).status).toBe("signed-in");
});

describe("when the server rejects an expired token", () => {
  it("asks for a new sign-in", async () => {
    const { adapters, server, store } = await createSignedInFixture();
    server.expireTokens();

    await enterForeground(adapters);

    expect(store.get(sessionAtom)).toMatchObject({ status: "expired", email: "ana@example.com" });
  });

  it("deletes the token", async () => {
    const { adapters, server } = await createSignedInFixture();
    server.expireTokens();

    await enterForeground(adapters);

    expect(await adapters.tokenStore.readToken()).toBeNull();
  });

  it("keeps the account as the owner of its local rows", async () => {
    const { adapters, server, store } = await createSignedInFixture();
    server.expireTokens();

    await enterForeground(adapters);

    expect(store.get(ownerIdAtom)).toBe("user-ana");
  });

  it("locks paid content", async () => {
    const { adapters, entitlement, purchases, server } = await createSignedInFixture();
    await purchases.purchasePlan("pass-1-year");
    server.expireTokens();

    await enterForeground(adapters);

    expect(entitlement.getAccess(PAID_CONTENT)).toBe("locked");
  });
});

it("ignores the rejection of an earlier user's token", async () => {
  const { server, session, signIn, store } = await createSignedInFixture();
  const earlierClient = session.getAccountClient();
  server.expireTokens();
  await signIn("ben@example.com");

  await earlierClient.api.callOperation((http) => http.GET("/entitlement")).catch(() => undefined);
  await flushPromises();

  expect(store.get(sessionAtom)).toMatchObject({ status: "signed-in", userId: "user-ben" });
});

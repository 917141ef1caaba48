import { createServices } from "@/app/create-services";
import { hasPendingReceiptAtom } from "@/atoms/purchase-atoms";
import { createAccountFixture, overrideBilling, PAID_CONTENT, STORE_PURCHASE } from "@/test/account-fixture";
import { serveAccounts } from "@/test/fake-api/serve-accounts";
import { createFakeNetwork, buildErrorResponse } from "@/test/fakes/fake-network";
import { flushPromises } from "@/test/flush-promises";

const STORE_BILLING = overrideBilling({
  purchase: async () => STORE_PURCHASE,
  restore: async () => ({
    purchases: [STORE_PURCHASE],
    entitlement: { kind: "area", areaIds: ["le-rocher"], expiresAt: null },
  }),
});

it("has unlocked the area by the time that the purchase resolves", async () => {
  const { entitlement, purchases } = await createAccountFixture();

  await purchases.purchasePlan("area-unlock", "le-rocher");

  expect(entitlement.getAccess(PAID_CONTENT)).toBe("granted");
});

it("makes one purchase for two calls at once", async () => {
  const { purchases, server } = await createAccountFixture();

  await Promise.all([purchases.purchasePlan("pass-7-day"), purchases.purchasePlan("pass-7-day")]);

  expect(server.getGrantCount()).toBe(1);
});

it("fails when the server takes no payments", async () => {
  const { adapters, purchases } = await createAccountFixture();
  adapters.network.addRoute("POST", "/purchases", () => buildErrorResponse(503, "purchases_unavailable"));

  await expect(purchases.purchasePlan("pass-7-day")).rejects.toMatchObject({ code: "purchases_unavailable" });
});

it("keeps an order pending, instead of failing it, when the server's response is lost", async () => {
  const { adapters, interceptNextResponse, purchases } = await createAccountFixture();
  interceptNextResponse("/purchases", async () => {
    adapters.network.setCondition("offline");
    throw new TypeError("Network request failed");
  });

  expect(await purchases.purchasePlan("pass-7-day")).toBe("pending");
});

describe("when the server refuses the receipt", () => {
  const billing = overrideBilling({ purchase: async () => ({ receipt: "invalid", areaId: "le-rocher" }) });

  it("grants nothing", async () => {
    const { entitlement, purchases } = await createAccountFixture(billing);

    await purchases.purchasePlan("area-unlock", "le-rocher");

    expect(entitlement.getAccess(PAID_CONTENT)).toBe("locked");
  });

  it("does not keep it for a retry", async () => {
    const { purchases, store } = await createAccountFixture(billing);

    await purchases.purchasePlan("area-unlock", "le-rocher");

    expect(store.get(hasPendingReceiptAtom)).toBe(false);
  });
});

describe("when the payment completes but the server is unreachable", () => {
  function purchaseOffline({ adapters, purchases }) {
    adapters.network.setCondition("offline");
    return purchases.purchasePlan("area-unlock", "le-rocher");
  }

  it("reports the purchase as pending", async () => {
    const fixture = await createAccountFixture(STORE_BILLING);

    expect(await purchaseOffline(fixture)).toBe("pending");
  });

  it("sends the receipt on reconnect", async () => {
    const fixture = await createAccountFixture(STORE_BILLING);
    await purchaseOffline(fixture);

    fixture.adapters.network.setCondition("online");
    await flushPromises();

    expect(fixture.entitlement.getAccess(PAID_CONTENT)).toBe("granted");
  });

  it("sends the receipt after a restart", async () => {
    const fixture = await createAccountFixture(STORE_BILLING);
    await purchaseOffline(fixture);
    const adapters = { ...fixture.adapters, network: createFakeNetwork() };
    serveAccounts(adapters);

    const { entitlement } = await createServices(adapters);
    await flushPromises();

    expect(entitlement.getAccess(PAID_CONTENT)).toBe("granted");
  });

  it("counts the receipt as an unsynced change", async () => {
    const fixture = await createAccountFixture(STORE_BILLING);
    await fixture.signIn();

    await purchaseOffline(fixture);

    expect(await fixture.auth.hasUnsyncedChanges()).toBe(true);
  });

  it("does not send one account's receipt for the next user", async () => {
    const fixture = await createAccountFixture(STORE_BILLING);
    await fixture.signIn("ana@example.com");
    await purchaseOffline(fixture);
    await fixture.auth.signOut();
    fixture.adapters.network.setCondition("online");

    await fixture.signIn("ben@example.com");
    await flushPromises();

    expect(fixture.server.getGrantCount()).toBe(0);
  });
});

describe("restorePurchases", () => {
  it("finds nothing for a guest on a fresh install", async () => {
    const { purchases } = await createAccountFixture();

    expect(await purchases.restorePurchases()).toBe("nothing");
  });

  it("unlocks a purchase that only the payment provider knows", async () => {
    const { entitlement, purchases } = await createAccountFixture(STORE_BILLING);

    await purchases.restorePurchases();

    expect(entitlement.getAccess(PAID_CONTENT)).toBe("granted");
  });

  it("reports a purchase that belongs to another account", async () => {
    const { auth, purchases, signIn } = await createAccountFixture(STORE_BILLING);
    await signIn("ana@example.com");
    await purchases.purchasePlan("area-unlock", "le-rocher");
    await auth.signOut();
    await signIn("ben@example.com");

    expect(await purchases.restorePurchases()).toBe("other-account");
  });
});

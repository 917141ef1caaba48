import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import { createAccountFixture } from "../support/account-fixture.ts";
import { publishPlanCatalog } from "../support/plan-catalog.ts";
import { buildPlan, publishRecords } from "../support/record-builders.ts";
import { setClock } from "../support/test-clock.ts";
import { createTestGuest, createTestUser, generateEmail } from "../support/test-users.ts";

const fixture = await createAccountFixture();
const { app, database, signIn, startInstance } = fixture;
afterAll(fixture.destroyApp);
await publishPlanCatalog(fixture);

type Buyer = { headers: Record<string, string> };

function createReceipt(planId: string) {
  return `fake:${planId}:${randomUUID()}`;
}

function postPurchase({ headers }: Buyer, body: { receipt: string; areaId?: string }, instance = app) {
  return instance.inject({ method: "POST", url: "/purchases", headers, body });
}

function buyPlan(buyer: Buyer, planId: string, areaId?: string) {
  return postPurchase(buyer, { receipt: createReceipt(planId), areaId });
}

async function getEntitlement({ headers }: Buyer) {
  return (await app.inject({ url: "/entitlement", headers })).json();
}

describe("GET /plans", () => {
  it("lists the plans in catalog order in the requested language", async () => {
    const response = await app.inject("/plans?language=zh");

    expect(response.json()).toMatchObject({
      isPurchasable: true,
      plans: [
        { id: "pass-7-day", kind: "member", name: "7 天通行证", durationDays: 7, price: 7.99, currency: "USD" },
        { id: "area-unlock", kind: "area", name: "单个景区", durationDays: null, price: 3.99, currency: "USD" },
      ],
    });
  });
});

describe("POST /purchases", () => {
  it("unlocks only the purchased area", async () => {
    const user = await createTestUser(app, database);

    const response = await buyPlan(user, "area-unlock", "park");

    expect(response.json()).toMatchObject({ kind: "area", areaIds: ["park"], expiresAt: null, source: "fake" });
  });

  it.each([
    ["extends a current membership", "2027-01-03T10:00:00Z", "2027-01-15T10:00:00.000Z"],
    ["starts from now after an expired membership", "2027-02-01T10:00:00Z", "2027-02-08T10:00:00.000Z"],
  ])("%s", async (_, secondPurchaseTime, expectedExpiry) => {
    setClock("2027-01-01T10:00:00Z");
    const user = await createTestUser(app, database);
    await buyPlan(user, "pass-7-day");
    setClock(secondPurchaseTime);

    const response = await buyPlan(user, "pass-7-day");

    expect(response.json()).toMatchObject({ kind: "member", expiresAt: expectedExpiry });
  });

  it("keeps an area unlock after a membership expires", async () => {
    setClock("2027-01-01T10:00:00Z");
    const user = await createTestUser(app, database);
    await buyPlan(user, "area-unlock", "park");
    await buyPlan(user, "pass-7-day", "museum");

    setClock("2027-01-08T10:00:00Z");

    expect(await getEntitlement(user)).toMatchObject({ kind: "area", areaIds: ["park"] });
  });

  it("grants once when one receipt arrives concurrently on two instances", async () => {
    const instances = [app, await startInstance()];
    setClock("2027-01-01T10:00:00Z");
    const user = await createTestUser(app, database);
    const receipt = createReceipt("pass-7-day");

    const responses = await Promise.all(instances.map((instance) => postPurchase(user, { receipt }, instance)));

    const expiries = responses.map((response) => response.json().expiresAt);
    expect(expiries).toEqual(["2027-01-08T10:00:00.000Z", "2027-01-08T10:00:00.000Z"]);
  });

  it("does not unlock a second area with the same receipt", async () => {
    const user = await createTestUser(app, database);
    const receipt = createReceipt("area-unlock");
    await postPurchase(user, { receipt, areaId: "park" });

    const response = await postPurchase(user, { receipt, areaId: "museum" });

    expect(response.json().areaIds).toEqual(["park"]);
  });

  it("grants a plan that was withdrawn after the payment", async () => {
    await publishRecords(fixture, { plans: [buildPlan({ id: "summer-pass" })] });
    await publishPlanCatalog(fixture);

    const response = await buyPlan(await createTestUser(app, database), "summer-pass");

    expect(response.json().kind).toBe("member");
  });

  it("refuses a receipt that another account redeemed", async () => {
    const receipt = createReceipt("pass-7-day");
    await postPurchase(await createTestUser(app, database), { receipt });
    const otherUser = await createTestUser(app, database);

    const response = await postPurchase(otherUser, { receipt });

    expect(response.json().code).toBe("payment_rejected");
    expect(await getEntitlement(otherUser)).toMatchObject({ kind: "none" });
  });

  it("refuses the receipt of a deleted account", async () => {
    const user = await createTestUser(app, database);
    const receipt = createReceipt("pass-7-day");
    await postPurchase(user, { receipt });
    await app.inject({ method: "DELETE", url: "/account", headers: user.headers });

    const response = await postPurchase(await signIn(user.email), { receipt });

    expect(response.json().code).toBe("payment_rejected");
  });

  it.each([
    ["an unconfirmed receipt", { receipt: "paid" }, "payment_rejected"],
    ["an unknown plan", { receipt: createReceipt("lifetime") }, "not_found"],
    ["an area plan without areaId", { receipt: createReceipt("area-unlock") }, "invalid_request"],
    ["an unknown area", { receipt: createReceipt("area-unlock"), areaId: "atlantis" }, "not_found"],
    ["an area id with a trailing space", { receipt: createReceipt("area-unlock"), areaId: "park " }, "not_found"],
  ])("refuses %s and grants nothing", async (_, body, expectedCode) => {
    const user = await createTestUser(app, database);

    const response = await postPurchase(user, body);

    expect(response.json().code).toBe(expectedCode);
    expect(await getEntitlement(user)).toMatchObject({ kind: "none", source: "none" });
  });
});

describe("a guest's purchases at sign-in", () => {
  it("combine with the account's own", async () => {
    setClock("2027-01-01T10:00:00Z");
    const account = await createTestUser(app, database);
    await buyPlan(account, "pass-7-day");
    const guest = await createTestGuest(app);
    await buyPlan(guest, "pass-7-day");
    await buyPlan(guest, "area-unlock", "park");

    await signIn(account.email, guest.token);

    expect(await getEntitlement(account)).toMatchObject({ areaIds: ["park"], expiresAt: "2027-01-15T10:00:00.000Z" });
  });

  it("join only the first account that presents the guest's token", async () => {
    const guest = await createTestGuest(app);
    await buyPlan(guest, "pass-7-day");
    await signIn(generateEmail(), guest.token);

    const secondAccount = await signIn(generateEmail(), guest.token);

    expect(await getEntitlement(secondAccount)).toMatchObject({ kind: "none" });
  });

  it("can be resent by the account", async () => {
    const guest = await createTestGuest(app);
    const receipt = createReceipt("pass-7-day");
    await postPurchase(guest, { receipt });

    const response = await postPurchase(await signIn(generateEmail(), guest.token), { receipt });

    expect(response.statusCode).toBe(200);
  });

  it("stay with the guest when the sign-in fails", async () => {
    const guest = await createTestGuest(app);
    await buyPlan(guest, "pass-7-day");

    await fixture.verifyCode({ email: generateEmail(), code: "000000", guestToken: guest.token });

    expect(await getEntitlement(guest)).toMatchObject({ kind: "member" });
  });

  it("are not taken from an account whose token is sent as guestToken", async () => {
    const member = await createTestUser(app, database, { durationDays: 7 });

    await signIn(generateEmail(), member.token);

    expect(await getEntitlement(member)).toMatchObject({ kind: "member" });
  });
});

describe("the receipt of a guest who has reinstalled the app", () => {
  async function buyAsGuest() {
    const guest = await createTestGuest(app);
    const purchase = { receipt: createReceipt("area-unlock"), areaId: "park" };
    await postPurchase(guest, purchase);
    return { guest, purchase };
  }

  it("moves its grant to the account that restores it", async () => {
    const { guest, purchase } = await buyAsGuest();

    const response = await postPurchase(await createTestUser(app, database), purchase);

    expect(response.json().areaIds).toEqual(["park"]);
    expect(await getEntitlement(guest)).toMatchObject({ areaIds: [] });
  });

  it("is refused for another guest", async () => {
    const { purchase } = await buyAsGuest();

    const response = await postPurchase(await createTestGuest(app), purchase);

    expect(response.json().code).toBe("payment_rejected");
  });
});

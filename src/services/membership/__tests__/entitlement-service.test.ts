import { createServices } from "@/app/create-services";
import { DAY_MS } from "@/constants/units";
import { createAccountFixture, PAID_CONTENT } from "@/test/account-fixture";
import { flushPromises } from "@/test/flush-promises";

async function createMemberFixture() {
  const fixture = await createAccountFixture();
  await fixture.signIn();
  await fixture.purchases.purchasePlan("pass-1-year");
  return fixture;
}

it("grants paid content after an offline restart within 7 days", async () => {
  const { adapters } = await createMemberFixture();
  adapters.network.setCondition("offline");
  adapters.clock.advanceTime(7 * DAY_MS);
  await flushPromises();

  const { entitlement } = await createServices(adapters);

  expect(entitlement.getAccess(PAID_CONTENT)).toBe("granted");
});

it.each([
  ["after 7 days and 1 minute", 7 * DAY_MS + 60_000],
  ["when the clock is set back past the last check", -60_000],
])("asks for a connection offline %s", async (_, clockChangeMs) => {
  const { adapters, entitlement } = await createMemberFixture();
  adapters.network.setCondition("offline");

  adapters.clock.advanceTime(clockChangeMs);

  expect(await entitlement.verifyAccess(PAID_CONTENT)).toBe("needs-connection");
});

it("checks a stale entitlement with the server before it asks for a connection", async () => {
  const { adapters, entitlement } = await createMemberFixture();

  adapters.clock.advanceTime(8 * DAY_MS);

  expect(await entitlement.verifyAccess(PAID_CONTENT)).toBe("granted");
});

it("refreshes a stale entitlement on reconnect", async () => {
  const { adapters, entitlement } = await createMemberFixture();
  adapters.network.setCondition("offline");
  adapters.clock.advanceTime(8 * DAY_MS);

  adapters.network.setCondition("online");
  await flushPromises();

  expect(entitlement.getAccess(PAID_CONTENT)).toBe("granted");
});

it("discards an entitlement that arrives after sign-out", async () => {
  const { adapters, auth, entitlement } = await createMemberFixture();
  adapters.network.addRoute("GET", "/entitlement", async () => {
    await auth.signOut();
    return { userId: "user-ana", areaIds: ["le-rocher"], expiresAt: null, checkedAt: "2027-04-10T09:00:00.000Z" };
  });

  await entitlement.refreshEntitlement();

  expect(entitlement.getAccess(PAID_CONTENT)).toBe("locked");
});

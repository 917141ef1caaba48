import { createAccountFixture, overrideBilling, PAID_CONTENT, STORE_PURCHASE } from "@/test/account-fixture";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { flushPromises } from "@/test/flush-promises";

it("gives the account a first purchase that starts during the sign-in request", async () => {
  const { entitlement, interceptNextResponse, purchases, signIn } = await createAccountFixture();
  interceptNextResponse("/auth/code/verify", async () => {
    void purchases.purchasePlan("area-unlock", "le-rocher");
    await flushPromises();
  });

  await signIn();

  expect(entitlement.getAccess(PAID_CONTENT)).toBe("granted");
});

it("gives the account a guest's payment that completes during the sign-in transaction", async () => {
  const payment = Promise.withResolvers();
  const billing = overrideBilling({ purchase: () => payment.promise });
  const { auth, entitlement, purchases, signIn } = await createAccountFixture(billing);
  auth.registerUserData({ adoptGuestRows: async () => payment.resolve(STORE_PURCHASE) });

  await Promise.all([purchases.purchasePlan("area-unlock", "le-rocher"), signIn()]);

  expect(entitlement.getAccess(PAID_CONTENT)).toBe("granted");
});

it("keeps the cached purchase when the guest's token is rejected before the sign-in response arrives", async () => {
  const { adapters, entitlement, interceptNextResponse, purchases, signIn } = await createAccountFixture();
  await purchases.purchasePlan("area-unlock", "le-rocher");
  interceptNextResponse("/auth/code/verify", async () => {
    await entitlement.refreshEntitlement().catch(() => undefined);
    adapters.network.addRoute("GET", "/entitlement", () => buildErrorResponse(503, "service_unavailable"));
  });

  await signIn();

  expect(entitlement.getAccess(PAID_CONTENT)).toBe("granted");
});

it("returns a guest's purchase at the next sign-in when the first response is lost", async () => {
  const { dropNextResponse, entitlement, purchases, signIn } = await createAccountFixture();
  await purchases.purchasePlan("area-unlock", "le-rocher");
  dropNextResponse("/auth/code/verify");
  await signIn().catch(() => undefined);
  await entitlement.refreshEntitlement().catch(() => undefined);

  await signIn();

  expect(entitlement.getAccess(PAID_CONTENT)).toBe("granted");
});

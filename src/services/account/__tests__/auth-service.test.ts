import { sessionAtom } from "@/atoms/session-atom";
import { createAccountFixture, PAID_CONTENT } from "@/test/account-fixture";
import { buildErrorResponse } from "@/test/fakes/fake-network";

it("requests the code in the user's language", async () => {
  const { adapters, auth, settings } = await createAccountFixture();
  adapters.network.addRoute("POST", "/auth/code/request", ({ request }) => request.json());
  await settings.updateSettings({ language: "zh" });

  const requestBody = await auth.requestCode("ana@example.com");

  expect(requestBody).toEqual({ email: "ana@example.com", language: "zh" });
});

it("moves a guest's purchase to the account at sign-in", async () => {
  const { auth, entitlement, purchases, signIn } = await createAccountFixture();
  await purchases.purchasePlan("area-unlock", "le-rocher");
  await signIn();
  await auth.signOut();

  await signIn();

  expect(entitlement.getAccess(PAID_CONTENT)).toBe("granted");
});

it("keeps a guest's purchase when the server is unreachable at sign-in", async () => {
  const { adapters, entitlement, purchases, signIn } = await createAccountFixture();
  await purchases.purchasePlan("area-unlock", "le-rocher");
  adapters.network.setCondition("offline");

  await signIn().catch(() => undefined);

  expect(entitlement.getAccess(PAID_CONTENT)).toBe("granted");
});

it("keeps a guest's purchase when the entitlement check after sign-in fails", async () => {
  const { adapters, entitlement, purchases, signIn } = await createAccountFixture();
  await purchases.purchasePlan("area-unlock", "le-rocher");
  adapters.network.addRoute("GET", "/entitlement", () => buildErrorResponse(503, "service_unavailable"));

  await signIn();

  expect(entitlement.getAccess(PAID_CONTENT)).toBe("granted");
});

it("does not give one user's purchase to the next", async () => {
  const { auth, entitlement, purchases, signIn } = await createAccountFixture();
  await signIn("ana@example.com");
  await purchases.purchasePlan("pass-1-year");
  await auth.signOut();

  await signIn("ben@example.com");

  expect(entitlement.getAccess(PAID_CONTENT)).toBe("locked");
});

it("signs in with the Apple credential for the server's nonce", async () => {
  const requestCredential = async (nonce) => ({ identityToken: `identity-token:${nonce}`, authorizationCode: "code" });
  const { auth, store } = await createAccountFixture({ appleSignIn: { requestCredential } });

  await auth.signInWithApple();

  expect(store.get(sessionAtom)).toEqual({
    status: "signed-in",
    userId: "user-apple",
    email: null,
    isAppleAccount: true,
  });
});

it("reports a cancelled Apple sign-in without an error", async () => {
  const { auth } = await createAccountFixture({ appleSignIn: { requestCredential: async () => null } });

  expect(await auth.signInWithApple()).toBe(false);
});

describe.each(["signOut", "deleteAccount"])("%s", (methodName) => {
  it("leaves a guest session", async () => {
    const { auth, signIn, store } = await createAccountFixture();
    await signIn();

    await auth[methodName]();

    expect(store.get(sessionAtom)).toEqual({ status: "guest", userId: null });
  });

  it("deletes the token", async () => {
    const { adapters, auth, signIn } = await createAccountFixture();
    await signIn();

    await auth[methodName]();

    expect(await adapters.tokenStore.readToken()).toBeNull();
  });

  it("locks paid content", async () => {
    const { auth, entitlement, purchases, signIn } = await createAccountFixture();
    await signIn();
    await purchases.purchasePlan("pass-1-year");

    await auth[methodName]();

    expect(entitlement.getAccess(PAID_CONTENT)).toBe("locked");
  });
});

it("stays signed in when the deletion does not reach the server", async () => {
  const { adapters, auth, signIn, store } = await createAccountFixture();
  await signIn();
  adapters.network.setCondition("offline");

  await auth.deleteAccount().catch(() => undefined);

  expect(store.get(sessionAtom).status).toBe("signed-in");
});

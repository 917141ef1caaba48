import { DAY_MS } from "@/constants/units";
import { buildPlans } from "../builders/membership";
import type { FakeAdapters } from "../create-fake-adapters";
import { buildErrorResponse } from "../fakes/fake-network";

export const SIGN_IN_CODE = "123456";

interface FakeUser {
  id: string;
  provider: string;
  email: string | null;
  areaIds: string[];
  expiresAtMs: number;
}

/**
 * Makes the fake API answer for sign-in, purchases and entitlements. An account's user id is "user-" and the local
 * part of its address. A receipt is accepted if its second field is a plan's id.
 */
export function serveAccounts({ network, clock }: Pick<FakeAdapters, "network" | "clock">) {
  const usersById = new Map<string, FakeUser>();
  const userIdsByToken = new Map<string, string>();
  const userIdsByReceipt = new Map<string, string>();
  const deletedUserIds = new Set<string>();
  let tokenCount = 0;

  function findUser(token: string | undefined) {
    return usersById.get(userIdsByToken.get(token));
  }

  function issueToken({ id, provider, email }: Pick<FakeUser, "id" | "provider" | "email">, guestToken?: string) {
    const user = usersById.get(id) ?? { id, provider, email, areaIds: [], expiresAtMs: 0 };
    usersById.set(id, user);
    const guest = findUser(guestToken);
    if (guest) {
      user.areaIds.push(...guest.areaIds);
      user.expiresAtMs = Math.max(user.expiresAtMs, guest.expiresAtMs);
      usersById.delete(guest.id);
    }
    tokenCount += 1;
    const claims = { sub: id, jti: tokenCount, exp: (clock.getNowMs() + 90 * DAY_MS) / 1000 };
    const token = `e30.${Buffer.from(JSON.stringify(claims)).toString("base64url")}.signature`;
    userIdsByToken.set(token, id);
    return { token, user: { id, provider, email } };
  }

  function getEntitlement({ id, areaIds, expiresAtMs }: FakeUser) {
    const nonMemberKind = areaIds.length > 0 ? "area" : "none";
    return {
      userId: id,
      kind: expiresAtMs > clock.getNowMs() ? "member" : nonMemberKind,
      areaIds,
      expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null,
      source: "fake",
      checkedAt: new Date(clock.getNowMs()).toISOString(),
    };
  }

  function addPrivateRoute(method: string, pathname: string, handler: (user: FakeUser, request: Request) => unknown) {
    network.addRoute(method, pathname, ({ request }) => {
      const token = request.headers.get("Authorization")?.replace("Bearer ", "");
      if (deletedUserIds.has(userIdsByToken.get(token))) return buildErrorResponse(401, "account_deleted");
      const user = findUser(token);
      return user ? handler(user, request) : buildErrorResponse(401, "unauthorized");
    });
  }

  network.addRoute("POST", "/auth/code/request", () => ({ expiresInSec: 600, resendAfterSec: 30 }));
  network.addRoute("POST", "/auth/code/verify", async ({ request }) => {
    const { email, code, guestToken } = await request.json();
    if (code !== SIGN_IN_CODE) return buildErrorResponse(400, "code_incorrect");
    return issueToken({ id: `user-${email.split("@")[0]}`, provider: "email", email }, guestToken);
  });
  network.addRoute("POST", "/auth/apple/nonce", () => ({ nonce: "nonce-1" }));
  network.addRoute("POST", "/auth/apple", async ({ request }) => {
    const { identityToken, guestToken } = await request.json();
    if (identityToken !== "identity-token:nonce-1") return buildErrorResponse(400, "apple_token_invalid");
    return issueToken({ id: "user-apple", provider: "apple", email: null }, guestToken);
  });
  network.addRoute("POST", "/auth/guest", () =>
    issueToken({ id: `guest-${tokenCount}`, provider: "guest", email: null }),
  );
  network.addRoute("GET", "/plans", () => ({ isPurchasable: true, plans: buildPlans() }));
  addPrivateRoute("POST", "/auth/refresh", (user) => issueToken(user));
  addPrivateRoute("GET", "/entitlement", getEntitlement);
  addPrivateRoute("DELETE", "/account", (user) => {
    usersById.delete(user.id);
    deletedUserIds.add(user.id);
    return new Response(null, { status: 204 });
  });
  addPrivateRoute("POST", "/purchases", async (user, request) => {
    const { receipt, areaId } = await request.json();
    const plan = buildPlans().find(({ id }) => id === receipt.split(":")[1]);
    if (userIdsByReceipt.get(receipt) === user.id) return getEntitlement(user);
    if (!plan || userIdsByReceipt.has(receipt)) return buildErrorResponse(402, "payment_rejected");

    userIdsByReceipt.set(receipt, user.id);
    if (plan.durationDays === null) user.areaIds.push(areaId);
    else user.expiresAtMs = Math.max(user.expiresAtMs, clock.getNowMs()) + plan.durationDays * DAY_MS;
    return getEntitlement(user);
  });

  return {
    /** Adds a route that answers 401 without a valid token. */
    addPrivateRoute,
    expireTokens: () => userIdsByToken.clear(),
    getGrantCount: () => userIdsByReceipt.size,
  };
}

import type { Plan } from "@/api/membership";
import { DAY_MS } from "@/constants/units";
import type { CachedEntitlement } from "@/domain/access/access";

/** A membership with a year left, checked at `nowMs`. For an area unlock, override `expiresAt` and `areaIds`. */
export function buildEntitlement(nowMs: number, overrides: Partial<CachedEntitlement> = {}): CachedEntitlement {
  return {
    userId: "user-1",
    areaIds: [],
    expiresAt: new Date(nowMs + 365 * DAY_MS).toISOString(),
    checkedAt: new Date(nowMs).toISOString(),
    receivedAtMs: nowMs,
    ...overrides,
  };
}

export function buildPlans(): Plan[] {
  const shared = { description: "One payment", currency: "USD" };
  return [
    { ...shared, id: "pass-7-day", kind: "member", name: "7-day pass", durationDays: 7, price: 7.99 },
    { ...shared, id: "pass-1-year", kind: "member", name: "1-year pass", durationDays: 365, price: 29.99 },
    { ...shared, id: "area-unlock", kind: "area", name: "This area only", durationDays: null, price: 3.99 },
  ];
}

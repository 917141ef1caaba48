import { DAY_MS } from "@/constants/units";

const CACHE_LIFETIME_MS = 7 * DAY_MS;

export type Access = "granted" | "locked" | "needs-connection";

export interface Content {
  isFree: boolean;
  /** Null for content outside any area, which only a membership unlocks. */
  areaId: string | null;
}

export interface CachedEntitlement {
  userId: string;
  areaIds: string[];
  /** The end of the current or the last membership. */
  expiresAt: string | null;
  /** The server's time at the last check. */
  checkedAt: string;
  /** The device's time at the last check. */
  receivedAtMs: number;
}

function isMemberAfter(entitlement: CachedEntitlement, elapsedMs: number): boolean {
  const { expiresAt, checkedAt } = entitlement;
  return expiresAt !== null && Date.parse(expiresAt) > Date.parse(checkedAt) + elapsedMs;
}

/** Counts from the server's time at the last check, so an offset of the device clock does not move the expiry. */
export function isMember(entitlement: CachedEntitlement | null, nowMs: number): boolean {
  return entitlement !== null && isMemberAfter(entitlement, Math.max(0, nowMs - entitlement.receivedAtMs));
}

export function getAccess(content: Content, entitlement: CachedEntitlement | null, nowMs: number): Access {
  if (content.isFree) return "granted";
  if (!entitlement) return "locked";

  const isAreaUnlocked = content.areaId !== null && entitlement.areaIds.includes(content.areaId);
  const wasGrantedAtCheck = isAreaUnlocked || isMemberAfter(entitlement, 0);
  if (!wasGrantedAtCheck) return "locked";

  const cacheAgeMs = nowMs - entitlement.receivedAtMs;
  if (cacheAgeMs < 0 || cacheAgeMs > CACHE_LIFETIME_MS) return "needs-connection";

  return isAreaUnlocked || isMember(entitlement, nowMs) ? "granted" : "locked";
}

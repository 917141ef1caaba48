import { ApiError } from "../../api-error.ts";
import type { Database } from "../../database/connection.ts";
import { computeMembershipExpiry } from "./membership-expiry.ts";
import { listGrants } from "./repository.ts";
import type { Entitlement } from "./schemas.ts";

function getEntitlementKind(expiresAt: Date | null, areaIds: string[], now: Date): Entitlement["kind"] {
  if (expiresAt !== null && expiresAt > now) return "member";
  return areaIds.length > 0 ? "area" : "none";
}

export async function getEntitlement(database: Database, userId: string): Promise<Entitlement> {
  const grants = await listGrants(database, userId);
  const areaIds = [...new Set(grants.map((grant) => grant.areaId).filter((areaId) => areaId !== null))];
  const expiresAt = computeMembershipExpiry(grants);
  const now = new Date();

  return {
    userId,
    kind: getEntitlementKind(expiresAt, areaIds, now),
    areaIds,
    expiresAt: expiresAt?.toISOString() ?? null,
    source: grants.at(-1)?.source ?? "none",
    checkedAt: now.toISOString(),
  };
}

/** `content.areaId` is null for content outside any area, which only a membership unlocks. */
export async function assertContentAccess(
  database: Database,
  userId: string | null,
  content: { isFree: boolean; areaId: string | null },
): Promise<void> {
  if (content.isFree) return;

  if (userId !== null) {
    const { kind, areaIds } = await getEntitlement(database, userId);
    const isAreaUnlocked = content.areaId !== null && areaIds.includes(content.areaId);
    if (kind === "member" || isAreaUnlocked) return;
  }
  throw new ApiError("content_locked", "The content requires a membership or the unlock of its area");
}

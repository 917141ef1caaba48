import type { EntitlementGrant } from "./tables.ts";

const DAY_MS = 86_400_000;

/** A membership grant starts at the later of its `grantedAt` and the previous expiry. `grants` is oldest first. */
export function computeMembershipExpiry(grants: Pick<EntitlementGrant, "durationDays" | "grantedAt">[]): Date | null {
  let expiresAtMs: number | null = null;
  for (const { durationDays, grantedAt } of grants) {
    if (durationDays === null) continue;
    expiresAtMs = Math.max(expiresAtMs ?? 0, grantedAt.getTime()) + durationDays * DAY_MS;
  }
  return expiresAtMs === null ? null : new Date(expiresAtMs);
}

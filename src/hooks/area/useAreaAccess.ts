import type { AreaSummary } from "@/api/types";
import { usePaidAccess } from "../membership/useAccess";

/** An area whose purchase only awaits a connection to be confirmed counts as unlocked, so it is not offered again. */
export function useAreaAccess(area: AreaSummary): "free" | "unlocked" | "locked" {
  const access = usePaidAccess(area.id);
  if (area.freeSpotCount >= area.spotCount) return "free";
  return access === "locked" ? "locked" : "unlocked";
}

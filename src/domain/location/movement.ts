import { HOUR_MS } from "@/constants/units";
import { getDistanceM } from "../geo/distance";
import type { Position } from "../geo/position";
import type { LocationFix } from "./fix";

const MIN_MOVEMENT_M = 50;
export const STATIONARY_TIMEOUT_MS = 2 * HOUR_MS;

export interface Movement {
  /** Null until the first fix. */
  position: Position | null;
  movedAtMs: number;
}

/** A displacement within the fix's own error is drift. */
export function updateMovement(movement: Movement, fix: LocationFix, nowMs: number): Movement {
  const thresholdM = MIN_MOVEMENT_M + (fix.accuracyM ?? 0);
  const hasMoved = !movement.position || getDistanceM(movement.position, fix) > thresholdM;
  return hasMoved ? { position: fix, movedAtMs: nowMs } : movement;
}

import { getGreatCircleBearing } from "geolib";
import { getDistanceM } from "../geo/distance";
import type { Position } from "../geo/position";
import type { LocationFix } from "../location/fix";

const MAX_DRIVE_ACCURACY_M = 100;
const MAX_CAR_SPEED_MPS = 70;
const JUMP_MARGIN_M = 300;
const MIN_MOVING_SPEED_MPS = 1;

export interface Motion {
  position: Position;
  speedMps: number;
  /** Null until the car has moved. */
  headingDeg: number | null;
}

export function isDriveFixAccurate({ accuracyM }: LocationFix): boolean {
  return accuracyM === null || accuracyM <= MAX_DRIVE_ACCURACY_M;
}

export function isMoving(speedMps: number): boolean {
  return speedMps > MIN_MOVING_SPEED_MPS;
}

function getElapsedSec(from: LocationFix, to: LocationFix): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

function getAverageSpeedMps(from: LocationFix, to: LocationFix): number {
  return getDistanceM(from, to) / getElapsedSec(from, to);
}

function isPositionJump(from: LocationFix, to: LocationFix): boolean {
  return getDistanceM(from, to) > MAX_CAR_SPEED_MPS * getElapsedSec(from, to) + JUMP_MARGIN_M;
}

/** The lowest speed between any two of three fixes, which a single outlier cannot raise. */
function deriveSpeedMps(fix: LocationFix, [previousFix, earlierFix]: LocationFix[]): number {
  if (!previousFix || !earlierFix) return 0;
  return Math.min(
    getAverageSpeedMps(previousFix, fix),
    getAverageSpeedMps(earlierFix, previousFix),
    getAverageSpeedMps(earlierFix, fix),
  );
}

/**
 * `previousFixes` is newest first. Returns null for a fix that no car could have reached.
 * A car at rest keeps `lastHeadingDeg`, since the heading reported at rest is noise.
 */
export function getMotion(
  fix: LocationFix,
  previousFixes: LocationFix[],
  lastHeadingDeg: number | null,
): Motion | null {
  const [previousFix] = previousFixes;
  if (previousFix && isPositionJump(previousFix, fix)) return null;

  const speedMps = fix.speedMps ?? deriveSpeedMps(fix, previousFixes);
  if (!isMoving(speedMps)) return { position: fix, speedMps, headingDeg: lastHeadingDeg };

  const headingDeg = fix.headingDeg ?? (previousFix ? getGreatCircleBearing(previousFix, fix) : null);
  return { position: fix, speedMps, headingDeg };
}

import { getGreatCircleBearing } from "geolib";
import { getDistanceM } from "../geo/distance";
import type { Position } from "../geo/position";
import type { LocationFix } from "../location/fix";

const MAX_DRIVE_ACCURACY_M = 100;
const MAX_CAR_SPEED_MPS = 70;
const JUMP_MARGIN_M = 300;
const MIN_MOVING_SPEED_MPS = 1;
const MIN_DRIFT_M = 30;
/** About a third of all fixes lie outside their accuracy radius, and few outside twice that radius. */
const DRIFT_TO_ACCURACY_RATIO = 2;
const COURSE_LENGTH_M = 1000;
/** At one fix a second, enough to exceed the largest drift at 15 km/h. */
export const MAX_PREVIOUS_FIX_COUNT = 120;

/** The direction of travel, measured once every `COURSE_LENGTH_M`. */
interface Course {
  /** Null until the first measurement. */
  bearingDeg: number | null;
  /** The start of the next measurement. */
  origin: Position;
}

export interface Motion {
  position: Position;
  speedMps: number;
  /** Null until the car has moved. */
  headingDeg: number | null;
  course: Course;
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

function isBeyondDrift(from: LocationFix, to: LocationFix): boolean {
  const driftM = DRIFT_TO_ACCURACY_RATIO * ((from.accuracyM ?? 0) + (to.accuracyM ?? 0));
  return getDistanceM(from, to) > Math.max(driftM, MIN_DRIFT_M);
}

/**
 * The lowest of the speeds between the last three fixes, which a single outlier cannot raise,
 * and the speed over a distance that GPS drift cannot explain.
 */
function deriveSpeedMps(fix: LocationFix, previousFixes: LocationFix[]): number {
  const [previousFix, earlierFix] = previousFixes;
  const distantFix = previousFixes.find((candidate) => isBeyondDrift(candidate, fix));
  if (!previousFix || !earlierFix || !distantFix) return 0;
  return Math.min(
    getAverageSpeedMps(previousFix, fix),
    getAverageSpeedMps(earlierFix, previousFix),
    getAverageSpeedMps(earlierFix, fix),
    getAverageSpeedMps(distantFix, fix),
  );
}

function updateCourse(course: Course | undefined, position: Position): Course {
  if (!course) return { bearingDeg: null, origin: position };
  if (getDistanceM(course.origin, position) < COURSE_LENGTH_M) return course;
  return { bearingDeg: getGreatCircleBearing(course.origin, position), origin: position };
}

/**
 * `previousFixes` is newest first. Returns null for a fix that no car could have reached.
 * A car at rest keeps the heading of `lastMotion`, since the heading reported at rest is noise.
 */
export function getMotion(fix: LocationFix, previousFixes: LocationFix[], lastMotion: Motion | null): Motion | null {
  const [previousFix] = previousFixes;
  if (previousFix && isPositionJump(previousFix, fix)) return null;

  const speedMps = fix.speedMps ?? deriveSpeedMps(fix, previousFixes);
  const course = updateCourse(lastMotion?.course, fix);
  if (!isMoving(speedMps)) return { position: fix, speedMps, headingDeg: lastMotion?.headingDeg ?? null, course };

  const headingDeg = fix.headingDeg ?? (previousFix ? getGreatCircleBearing(previousFix, fix) : null);
  return { position: fix, speedMps, headingDeg, course };
}

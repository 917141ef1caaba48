import { isFixFresh, type LocationFix } from "../location/fix";
import type { LocationIssue } from "../location/permissions";
import type { PlaybackStatus } from "../playback/playable-track";
import { isDriveFixAccurate } from "./motion";
import { getCooldownRemainingMs, isDrivingSpeed } from "./story-trigger";

/** Why a drive has no next story. */
export type NoStoryReason = "loading" | "locked" | "no-stories";

export type DriveStatus =
  | { kind: LocationIssue | "no-fix" | "weak-gps" }
  | { kind: "playing" | "paused" | "too-slow" | "approaching" | "offline" | NoStoryReason }
  | { kind: "cooldown"; remainingSec: number };

interface DriveConditions {
  playbackStatus: PlaybackStatus;
  locationIssue: LocationIssue | null;
  fix: LocationFix | null;
  speedMps: number;
  lastStoryEndedAtMs: number | null;
  noStoryReason: NoStoryReason | null;
  isOnline: boolean;
  nowMs: number;
}

/** Says that a story is playing, or why none is. */
export function getDriveStatus(conditions: DriveConditions): DriveStatus {
  const { playbackStatus, locationIssue, fix, noStoryReason, nowMs } = conditions;
  if (playbackStatus === "playing" || playbackStatus === "loading") return { kind: "playing" };
  if (playbackStatus === "paused") return { kind: "paused" };
  if (locationIssue) return { kind: locationIssue };
  if (!fix || !isFixFresh(fix, nowMs)) return { kind: "no-fix" };
  if (!isDriveFixAccurate(fix)) return { kind: "weak-gps" };
  if (noStoryReason) return { kind: conditions.isOnline ? noStoryReason : "offline" };

  const remainingMs = getCooldownRemainingMs(conditions.lastStoryEndedAtMs, nowMs);
  if (remainingMs > 0) return { kind: "cooldown", remainingSec: Math.ceil(remainingMs / 1000) };
  return { kind: isDrivingSpeed(conditions.speedMps) ? "approaching" : "too-slow" };
}

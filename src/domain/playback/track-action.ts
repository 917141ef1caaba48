import type { Access } from "../access/access";
import type { PlaybackStatus } from "./playable-track";

export type TrackAction = "play" | "resume" | "pause" | "retry" | "unlock";

interface TrackState {
  status: PlaybackStatus;
  access: Access;
  hasResumePosition: boolean;
}

/** What a press on a track's play button does. */
export function getTrackAction({ status, access, hasResumePosition }: TrackState): TrackAction {
  if (status === "loading" || status === "playing") return "pause";
  if (status === "paused") return "resume";
  if (access === "locked") return "unlock";
  if (status === "failed") return "retry";
  return hasResumePosition ? "resume" : "play";
}

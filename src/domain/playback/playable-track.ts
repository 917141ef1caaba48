import type { DriveStory } from "../drive/drive-story";
import type { AudioTrack } from "./audio-track";

type TrackSubject =
  | { kind: "spot"; spotId: string; order: number; spotCount: number }
  /** A spot replayed from history, which records only its track. */
  | { kind: "history-spot" }
  | { kind: "story"; story: DriveStory }
  | { kind: "other" };

/** A track, with what the Player and the lock screen show for it. */
export interface PlayableTrack {
  track: AudioTrack;
  title: string;
  subtitle: string | null;
  imageUrl: string | null;
  thumbnailUrl: string | null;
  areaId: string | null;
  subject: TrackSubject;
}

export interface QueueItem extends PlayableTrack {
  trigger: "manual" | "playlist" | "proximity" | "drive";
  /** Whether the item's playlist omits tracks that the user cannot access. */
  isPlaylistPartial?: boolean;
}

export type PlaybackStatus = "idle" | "loading" | "playing" | "paused" | "failed";

export type PlaybackFailure = "offline" | "locked" | "audio";

export function isTriggeredByLocation({ trigger }: QueueItem): boolean {
  return trigger === "proximity" || trigger === "drive";
}

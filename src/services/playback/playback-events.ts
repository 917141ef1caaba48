import type { QueueItem } from "@/domain/playback/playable-track";

/** `skipped` is the user's choice. `dropped` means that another track replaced it. */
export type TrackOutcome = "finished" | "skipped" | "dropped" | "failed";

export type PlaybackEvent =
  /** The audio position has advanced for the first time. */
  | { type: "started"; item: QueueItem }
  /** Also emitted for an item that leaves the queue without playing. */
  | { type: "ended"; item: QueueItem; outcome: TrackOutcome; hasStarted: boolean };

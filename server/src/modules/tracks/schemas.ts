import { z } from "zod";

export const audioTrackSchema = z
  .object({
    id: z.string().describe("The same in every language."),
    title: z.string(),
    durationSec: z.int(),
    language: z.string().describe("Differs from the requested language when the track fell back to the default."),
    isPreview: z.boolean(),
    isFree: z.boolean().describe("True for an introduction, a preview and the first freeSpotCount spots."),
    credit: z.string().nullable(),
  })
  .meta({ id: "AudioTrack" });

const transcriptCueSchema = z
  .object({ startSec: z.number(), endSec: z.number(), text: z.string() })
  .meta({ id: "TranscriptCue" });

export const trackPlaybackSchema = z
  .object({
    track: audioTrackSchema,
    mediaUrl: z.string().describe("Relative to the API. Signed unless the track is free."),
    expiresAt: z.iso.datetime().nullable().describe("When the signature of mediaUrl expires."),
    transcript: z.string(),
    cues: z.array(transcriptCueSchema).describe("Empty when the transcript has no timing."),
  })
  .meta({ id: "TrackPlayback" });

export type AudioTrack = z.infer<typeof audioTrackSchema>;
export type TrackPlayback = z.infer<typeof trackPlaybackSchema>;

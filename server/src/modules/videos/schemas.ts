import { z } from "zod";

export const videoSchema = z
  .object({ id: z.string(), title: z.string(), posterUrl: z.string(), durationSec: z.int(), isFree: z.boolean() })
  .meta({ id: "Video" });

export const videoPlaybackSchema = z
  .object({ video: videoSchema, mediaUrl: z.string(), expiresAt: z.iso.datetime().nullable() })
  .meta({ id: "VideoPlayback" });

export type Video = z.infer<typeof videoSchema>;
export type VideoPlayback = z.infer<typeof videoPlaybackSchema>;

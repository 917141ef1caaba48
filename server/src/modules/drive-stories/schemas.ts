import { z } from "zod";
import { positionSchema } from "../../schemas/position.ts";
import { audioTrackSchema } from "../tracks/schemas.ts";

export const storyCategorySchema = z.enum(["story", "food", "geography"]);

export const driveStorySchema = z
  .object({
    id: z.string(),
    category: storyCategorySchema,
    title: z.string(),
    audioId: z.string(),
    track: audioTrackSchema,
    anchor: positionSchema,
    radiusM: z.int(),
    regionCode: z.string().nullable(),
    imageUrl: z.string(),
    thumbnailUrl: z.string(),
  })
  .meta({ id: "DriveStory" });

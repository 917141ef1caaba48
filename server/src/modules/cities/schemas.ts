import { z } from "zod";
import { positionSchema } from "../../schemas/position.ts";
import { languageQuerySchema } from "../../schemas/query-parameters.ts";
import { areaSummarySchema } from "../areas/schemas.ts";
import { createPageQuerySchema } from "../catalog/pagination.ts";
import { audioTrackSchema } from "../tracks/schemas.ts";
import { videoSchema } from "../videos/schemas.ts";

export const citySummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    countryCode: z.string(),
    countryName: z.string(),
    center: positionSchema,
    imageUrl: z.string(),
    thumbnailUrl: z.string(),
  })
  .meta({ id: "CitySummary" });

const cityGuideSchema = z
  .object({ track: audioTrackSchema, imageUrl: z.string(), thumbnailUrl: z.string() })
  .meta({ id: "CityGuide" });

export const citySchema = citySummarySchema
  .extend({
    guideAudioIds: z.array(z.string()),
    videoIds: z.array(z.string()),
    guides: z.array(cityGuideSchema),
    videos: z.array(videoSchema),
    areas: z.array(areaSummarySchema).describe("The first page of /areas?cityId."),
    areaCount: z.int(),
  })
  .meta({ id: "City" });

export const cityPageSchema = z
  .object({ cities: z.array(citySummarySchema), nextCursor: z.string().nullable() })
  .meta({ id: "CityPage" });

export const cityQuerySchema = z.object({
  ...languageQuerySchema.shape,
  ...createPageQuerySchema({ defaultLimit: 20, maxLimit: 100 }).shape,
});

export type CitySummary = z.infer<typeof citySummarySchema>;
export type City = z.infer<typeof citySchema>;

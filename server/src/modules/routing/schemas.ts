import { z } from "zod";
import { positionSchema } from "../../schemas/position.ts";
import { languageQuerySchema, positionQuerySchema } from "../../schemas/query-parameters.ts";
import { areaSummarySchema } from "../areas/schemas.ts";

const positionParameterSchema = z
  .string()
  .regex(/^[^,]+,[^,]+$/, "must be LAT,LNG")
  .describe("LAT,LNG")
  .transform((text): z.input<typeof positionQuerySchema> => {
    const [lat, lng] = text.split(",");
    return { lat, lng };
  })
  .pipe(positionQuerySchema);

export const routeQuerySchema = languageQuerySchema.extend({
  from: positionParameterSchema,
  to: positionParameterSchema,
  mode: z.enum(["drive", "walk"]).default("drive"),
  avoidSteps: z.stringbool().default(false).describe("`true` or `false`. Applies to a walk."),
});

export const directionsSchema = z
  .object({
    distanceM: z.int(),
    durationSec: z.int(),
    path: z.array(positionSchema).describe("Starts and ends on the road or path nearest to `from` and `to`."),
    areas: z.array(areaSummarySchema).describe("The catalog areas along a drive, in order. Empty for a walk."),
  })
  .meta({ id: "Directions" });

export type RouteQuery = z.infer<typeof routeQuerySchema>;
export type Directions = z.infer<typeof directionsSchema>;

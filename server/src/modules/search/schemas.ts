import { z } from "zod";
import { areaSummarySchema } from "../areas/schemas.ts";
import { citySummarySchema } from "../cities/schemas.ts";

export const searchResultsSchema = z
  .object({ areas: z.array(areaSummarySchema), cities: z.array(citySummarySchema) })
  .meta({ id: "SearchResults", description: "Each list has its best match first." });

export type SearchResults = z.infer<typeof searchResultsSchema>;

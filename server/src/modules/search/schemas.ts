import { z } from "zod";
import { languageQuerySchema } from "../../schemas/query-parameters.ts";
import { areaSummarySchema } from "../areas/schemas.ts";
import { citySummarySchema } from "../cities/schemas.ts";

const MAX_QUERY_LENGTH = 200;

export const searchQuerySchema = languageQuerySchema.extend({ q: z.string().max(MAX_QUERY_LENGTH) });

export const searchResultsSchema = z
  .object({ areas: z.array(areaSummarySchema), cities: z.array(citySummarySchema) })
  .meta({ id: "SearchResults", description: "Each list has its best match first." });

export type SearchResults = z.infer<typeof searchResultsSchema>;

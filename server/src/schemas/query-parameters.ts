import { z } from "zod";
import { FALLBACK_LANGUAGE } from "../localized-text.ts";
import { latitudeSchema, longitudeSchema, type Position } from "./position.ts";

const DECIMAL_PATTERN = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;

/** Unlike `z.coerce.number()`, this refuses an empty value instead of reading it as 0. */
export function createNumberParameter<Schema extends z.ZodType<number>>(schema: Schema): z.ZodPreprocess<Schema> {
  return z.preprocess(
    (value) => (typeof value === "string" && DECIMAL_PATTERN.test(value) ? Number(value) : value),
    schema,
  );
}

export const idParamsSchema = z.object({ id: z.string() });

export const languageQuerySchema = z.object({
  language: z
    .string()
    .regex(/^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8}){0,3}$/, "must be a language code such as en or zh")
    .overwrite((languageTag) => languageTag.toLowerCase().replace(/[-_].*/, ""))
    .default(FALLBACK_LANGUAGE),
});

export const positionQuerySchema = z.object({
  lat: createNumberParameter(latitudeSchema),
  lng: createNumberParameter(longitudeSchema),
});

/** For a query schema in which the position is optional. */
export const completePositionCheck = z.refine<Partial<Position>>(
  ({ lat, lng }) => (lat === undefined) === (lng === undefined),
  "lat and lng must be given together",
);

export function getQueryPosition({ lat, lng }: Partial<Position>): Position | null {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

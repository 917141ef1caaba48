import { z } from "zod";
import { positionSchema } from "../../schemas/position.ts";
import { changePageSchema, clientIdSchema, cursorSchema, imageUrlSchema, timestampSchema } from "../../schemas/sync.ts";

const MAX_DAY_COUNT = 30;
const MAX_STOPS_PER_DAY = 20;

// Zod measures string length in code points, so an emoji outside the BMP counts once.
const tripStopSchema = z
  .object({
    id: clientIdSchema,
    dayIndex: z.int().min(0).describe("Starts at 0."),
    order: z.int().min(0).describe("Unique within the day."),
    kind: z.enum(["area", "city", "food", "hotel", "custom"]),
    refId: z.string().max(255).nullable(),
    name: z.string().min(1).max(255),
    ...positionSchema.shape,
    plannedTime: z.iso.time({ precision: -1 }).nullable().describe("HH:mm, with no time zone."),
    note: z.string().max(200),
    imageUrl: imageUrlSchema.nullable().default(null),
    thumbnailUrl: imageUrlSchema.nullable().default(null),
  })
  .meta({ id: "TripStop" });

const tripContentSchema = z.object({
  name: z.string().max(60).regex(/\S/, "must not be blank"),
  startDate: z.iso.date().describe("A calendar date, with no time zone."),
  days: z.int().min(1).max(MAX_DAY_COUNT),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  stops: z.array(tripStopSchema).max(MAX_DAY_COUNT * MAX_STOPS_PER_DAY),
  editId: clientIdSchema.optional().describe("Lets a client tell its own version from another with equal updatedAt."),
});

export type TripContent = z.infer<typeof tripContentSchema>;

function findStopViolation({ days, stops }: TripContent): string | null {
  if (new Set(stops.map((stop) => stop.id)).size < stops.length) return "id must be unique within the trip";

  for (const [dayIndex, dayStops] of Map.groupBy(stops, (stop) => stop.dayIndex)) {
    if (dayIndex >= days) return `dayIndex must be less than days (${days}), received ${dayIndex}`;
    if (dayStops.length > MAX_STOPS_PER_DAY) {
      return `dayIndex ${dayIndex} must have at most ${MAX_STOPS_PER_DAY} stops, received ${dayStops.length}`;
    }
    if (new Set(dayStops.map((stop) => stop.order)).size < dayStops.length) {
      return `order must be unique within dayIndex ${dayIndex}`;
    }
  }
  return null;
}

export const tripBodySchema = tripContentSchema.superRefine((trip, context) => {
  const message = findStopViolation(trip);
  if (message !== null) context.addIssue({ code: "custom", path: ["stops"], message });
});

export const tripWriteQuerySchema = z.object({
  cursor: cursorSchema
    .optional()
    .describe("The last nextCursor of GET /trips. A version stored after it is not replaced: see trip_changed."),
});

export const tripDeletionQuerySchema = tripWriteQuerySchema.extend({ updatedAt: timestampSchema });

export const tripParamsSchema = z.object({ id: clientIdSchema });

const tripSchema = z.object({ id: clientIdSchema, ...tripContentSchema.shape }).meta({ id: "Trip" });

export const tripVersionSchema = z
  .object({
    id: clientIdSchema,
    updatedAt: timestampSchema,
    trip: tripSchema.nullable().describe("Null for a tombstone: the trip was deleted at updatedAt."),
  })
  .meta({ id: "TripVersion" });

export const tripWriteResultSchema = z
  .object({
    isAccepted: z.boolean().describe("False when the stored version won. True for a repeat of the stored version."),
    version: tripVersionSchema,
  })
  .meta({ id: "TripWriteResult" });

export const tripPageSchema = changePageSchema
  .extend({ versions: z.array(tripVersionSchema) })
  .meta({ id: "TripPage" });

export type Trip = z.infer<typeof tripSchema>;
export type TripVersion = z.infer<typeof tripVersionSchema>;
export type TripWriteResult = z.infer<typeof tripWriteResultSchema>;
export type TripPage = z.infer<typeof tripPageSchema>;

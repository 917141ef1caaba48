import { z } from "zod";
import { getDayStops, listDayIndexes, type StopDetails, type Trip, type TripDetails } from "./trip";

// These equal the server's limits. Text is measured in code points, as Zod does on both sides.
export const MAX_DAY_COUNT = 30;
export const MAX_STOPS_PER_DAY = 20;
const MAX_TRIP_NAME_LENGTH = 60;
const MAX_STOP_NAME_LENGTH = 255;
const MAX_NOTE_LENGTH = 200;

export class TripLimitError extends Error {
  override readonly name = "TripLimitError";
  readonly limit: "days" | "stops";

  constructor(limit: TripLimitError["limit"], message: string) {
    super(message);
    this.limit = limit;
  }
}

export function assertTripLimits(trip: Trip): void {
  if (trip.days > MAX_DAY_COUNT) {
    throw new TripLimitError("days", `days must be at most ${MAX_DAY_COUNT}, received ${trip.days}`);
  }
  for (const dayIndex of listDayIndexes(trip)) {
    const stopCount = getDayStops(trip, dayIndex).length;
    if (stopCount > MAX_STOPS_PER_DAY) {
      const message = `dayIndex ${dayIndex} must have at most ${MAX_STOPS_PER_DAY} stops, received ${stopCount}`;
      throw new TripLimitError("stops", message);
    }
  }
}

export interface ValidationMessages {
  nameRequired: string;
  formatTooLong: (maxLength: number) => string;
}

function createTextSchema(maxLength: number, messages: ValidationMessages): z.ZodString {
  return z.string().trim().max(maxLength, messages.formatTooLong(maxLength));
}

export function createTripDetailsSchema(messages: ValidationMessages): z.ZodType<TripDetails, TripDetails> {
  return z.object({
    name: createTextSchema(MAX_TRIP_NAME_LENGTH, messages).min(1, messages.nameRequired),
    startDate: z.iso.date(),
    days: z.int().min(1).max(MAX_DAY_COUNT),
  });
}

export function createStopDetailsSchema(messages: ValidationMessages): z.ZodType<StopDetails, StopDetails> {
  return z.object({
    name: createTextSchema(MAX_STOP_NAME_LENGTH, messages).min(1, messages.nameRequired),
    plannedTime: z.iso.time({ precision: -1 }).nullable(),
    note: createTextSchema(MAX_NOTE_LENGTH, messages),
  });
}

/** Truncates `name`, so that the result is a valid trip name that ends with `suffix`. */
export function appendNameSuffix(name: string, suffix: string): string {
  const availableLength = MAX_TRIP_NAME_LENGTH - Array.from(suffix).length;
  return Array.from(name).slice(0, availableLength).join("") + suffix;
}

import type { NearbyPlace } from "@/api/nearby";
import type { Leg } from "@/domain/trip/legs";
import { getDayStops, listDayIndexes, type Trip, type TripStop } from "@/domain/trip/trip";
import { getRoadPosition } from "./drive-story";

export const TRIP_DETAILS = { name: "Spring drive", startDate: "2027-04-17", days: 2 };

/** A name, or the fields of a stop. */
export type StopInput = string | (Partial<TripStop> & { name: string });

/** One array for each day. A stop's id is its name, and consecutive stops are 1 km apart on a straight road. */
export function buildStops(days: StopInput[][]): TripStop[] {
  const stops = days.flatMap((dayStops, dayIndex) =>
    dayStops.map((stop, order) => ({ dayIndex, order, ...(typeof stop === "string" ? { name: stop } : stop) })),
  );
  return stops.map((stop, index) => ({
    id: stop.name,
    kind: "custom",
    refId: null,
    ...getRoadPosition(index * 1000),
    plannedTime: null,
    note: "",
    imageUrl: null,
    thumbnailUrl: null,
    ...stop,
  }));
}

/** `dayCount` days of 20 stops, named "Stop 1.1" and so on. */
export function buildFullDays(dayCount: number): string[][] {
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    Array.from({ length: 20 }, (_, order) => `Stop ${dayIndex + 1}.${order + 1}`),
  );
}

export function buildTrip(days: StopInput[][], overrides: Partial<Trip> = {}): Trip {
  const createdAt = "2027-04-10T09:00:00.000Z";
  return {
    ...TRIP_DETAILS,
    id: "trip-1",
    days: days.length,
    createdAt,
    updatedAt: createdAt,
    stops: buildStops(days),
    ...overrides,
  };
}

export function getStopNamesByDay(trip: Trip): string[][] {
  return listDayIndexes(trip).map((dayIndex) => getDayStops(trip, dayIndex).map((stop) => stop.name));
}

export function buildLeg(durationMin: number): Leg {
  return { distanceM: durationMin * 1000, durationSec: durationMin * 60, path: [] };
}

export function buildNearbyPlace(overrides: Partial<NearbyPlace> = {}): NearbyPlace {
  return {
    id: "place-1",
    kind: "food",
    name: "Castelroc",
    ...getRoadPosition(200),
    distanceM: 200,
    source: "catalog",
    isRecommended: true,
    cuisine: null,
    stars: null,
    openingHours: null,
    note: null,
    credit: null,
    ...overrides,
  };
}

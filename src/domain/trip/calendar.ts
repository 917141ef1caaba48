import dayjs from "dayjs";
import { DAY_MS } from "@/constants/units";
import type { Trip, TripDetails } from "./trip";

type TripPhase =
  { kind: "upcoming"; daysUntilStart: number } | { kind: "ongoing"; dayIndex: number } | { kind: "past" };

/** Midnight UTC of a YYYY-MM-DD date. Format it in UTC, so that the device's time zone cannot shift it. */
export function getUtcDate(date: string, dayOffset = 0): Date {
  return new Date(Date.parse(date) + dayOffset * DAY_MS);
}

/** The YYYY-MM-DD date at `timeMs` in the device's time zone. */
export function getLocalDate(timeMs: number): string {
  return dayjs(timeMs).format("YYYY-MM-DD");
}

export function getTripPhase({ startDate, days }: TripDetails, today: string): TripPhase {
  const dayIndex = (Date.parse(today) - Date.parse(startDate)) / DAY_MS;
  if (dayIndex < 0) return { kind: "upcoming", daysUntilStart: -dayIndex };
  return dayIndex < days ? { kind: "ongoing", dayIndex } : { kind: "past" };
}

function compareTripDates(first: Trip, second: Trip): number {
  const startDifferenceMs = Date.parse(first.startDate) - Date.parse(second.startDate);
  return startDifferenceMs || Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

/** An ongoing trip counts as upcoming. Each group starts with the trip closest to `today`. */
export function groupTripsByPhase(trips: Trip[], today: string): Record<"upcoming" | "past", Trip[]> {
  const sortedTrips = [...trips].sort(compareTripDates);
  const isPast = (trip: Trip): boolean => getTripPhase(trip, today).kind === "past";
  return { upcoming: sortedTrips.filter((trip) => !isPast(trip)), past: sortedTrips.filter(isPast).reverse() };
}

/** The trips that include `today`, each with the index of that day. */
export function listOngoingTrips(trips: Trip[], today: string): { trip: Trip; dayIndex: number }[] {
  return trips.flatMap((trip) => {
    const phase = getTripPhase(trip, today);
    return phase.kind === "ongoing" ? [{ trip, dayIndex: phase.dayIndex }] : [];
  });
}

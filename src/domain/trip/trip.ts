import type { NearbyKind } from "@/constants/stop-kinds";
import { clampNumber } from "@/utils/clamp-number";
import type { Position } from "../geo/position";

type StopKind = "area" | "city" | "custom" | NearbyKind;

export interface StopPlace extends Position {
  kind: StopKind;
  /** The catalog id of the area, city, restaurant or hotel. Null for a custom place. */
  refId: string | null;
  name: string;
  imageUrl: string | null;
  thumbnailUrl: string | null;
}

export interface StopDetails {
  name: string;
  /** HH:mm, with no time zone. */
  plannedTime: string | null;
  note: string;
}

export interface TripStop extends StopPlace, StopDetails {
  id: string;
  dayIndex: number;
  /** The index within the day. */
  order: number;
}

export interface TripDetails {
  name: string;
  /** YYYY-MM-DD, with no time zone. */
  startDate: string;
  days: number;
}

export interface Trip extends TripDetails {
  id: string;
  createdAt: string;
  updatedAt: string;
  /** Sorted by `dayIndex`, then by `order`. */
  stops: TripStop[];
  /** Random for each edit, since two phones can produce the same `updatedAt`. Absent before the first edit. */
  editId?: string;
}

export type TripEdit = (trip: Trip) => Trip;

function isJsonEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Compares stop by stop, because an edit keeps the identity of most of the up to 600 stops. */
export function areTripsEqual(first: Trip, second: Trip): boolean {
  return (
    isJsonEqual({ ...first, stops: [] }, { ...second, stops: [] }) &&
    first.stops.length === second.stops.length &&
    first.stops.every((stop, index) => isJsonEqual(stop, second.stops[index]))
  );
}

export function findStop(trip: Trip, stopId: string): TripStop | undefined {
  return trip.stops.find((stop) => stop.id === stopId);
}

export function getDayStops(trip: Trip, dayIndex: number): TripStop[] {
  return trip.stops.filter((stop) => stop.dayIndex === dayIndex);
}

export function listDayIndexes(trip: TripDetails): number[] {
  return Array.from({ length: trip.days }, (_, dayIndex) => dayIndex);
}

/** `dayIndex` can come from a link, or refer to a day that has since been removed. */
export function clampDayIndex(trip: TripDetails, dayIndex = 0): number {
  return Number.isInteger(dayIndex) ? clampNumber(dayIndex, 0, trip.days - 1) : 0;
}

/** Each area once, in visiting order. */
export function listAreaIds(stops: TripStop[]): string[] {
  return [...new Set(stops.flatMap(({ kind, refId }) => (kind === "area" && refId !== null ? [refId] : [])))];
}

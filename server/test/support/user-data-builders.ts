import { randomUUID } from "node:crypto";
import type { HistoryEntry } from "../../src/modules/history/schemas.ts";
import type { Trip } from "../../src/modules/trips/schemas.ts";

type TripStop = Trip["stops"][number];

export function buildTripStop(overrides: Partial<TripStop> = {}): TripStop {
  return {
    id: randomUUID(),
    dayIndex: 0,
    order: 0,
    kind: "custom",
    refId: null,
    name: "Port Hercule",
    lat: 43.7347,
    lng: 7.4236,
    plannedTime: null,
    note: "",
    imageUrl: null,
    thumbnailUrl: null,
    ...overrides,
  };
}

export function buildTripStops(stopCount: number, overrides: Partial<TripStop> = {}): TripStop[] {
  return Array.from({ length: stopCount }, (_, order) => buildTripStop({ order, ...overrides }));
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: randomUUID(),
    name: "Spring drive",
    startDate: "2027-04-10",
    days: 2,
    createdAt: "2027-01-01T09:00:00.000Z",
    updatedAt: "2027-01-01T10:00:00.000Z",
    stops: [],
    ...overrides,
  };
}

export function buildHistoryEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: randomUUID(),
    trackId: "area.le-rocher.princes-palace",
    areaId: "le-rocher",
    title: "Prince's Palace",
    subtitle: "Le Rocher",
    imageUrl: "/media/public/palace.jpg",
    thumbnailUrl: "/media/public/palace-thumbnail.jpg",
    durationSec: 90,
    positionSec: 12.5,
    playedAt: "2027-01-01T09:00:00.000Z",
    heardInVisitId: randomUUID(),
    isFree: true,
    language: "en",
    updatedAt: "2027-01-01T10:00:00.000Z",
    ...overrides,
  };
}

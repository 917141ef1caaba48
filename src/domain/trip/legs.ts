import { getDistanceM } from "../geo/distance";
import type { Position } from "../geo/position";
import { getDayStops, type Trip, type TripStop } from "./trip";

/** The drive between two consecutive stops. It belongs to the day of the second one. */
export interface Leg {
  distanceM: number;
  /** Null outside routing coverage, where `distanceM` and `path` are those of the straight line. */
  durationSec: number | null;
  path: Position[];
}

export interface LegEndpoints {
  /** Depends only on the two positions, so a leg stays cached through every edit that keeps them adjacent. */
  key: string;
  from: Position;
  to: Position;
}

/** Index N is the leg from stop N to stop N + 1, or undefined if that leg is not loaded. */
export type DayLegs = (Leg | undefined)[];

export interface DayRoute {
  stops: TripStop[];
  legs: DayLegs;
}

/** The day's stops, preceded by its origin: the last stop of an earlier day. Empty for a day with no stops. */
export function getDayRouteStops(trip: Trip, dayIndex: number): TripStop[] {
  const dayStops = getDayStops(trip, dayIndex);
  const origin = trip.stops.filter((stop) => stop.dayIndex < dayIndex).at(-1);
  return origin && dayStops.length > 0 ? [origin, ...dayStops] : dayStops;
}

/** Drops an origin that no known road connects to the day, since that leg may be a flight or a train. */
export function getDrivenRoute({ stops, legs }: DayRoute): DayRoute {
  const hasOrigin = stops[0]?.dayIndex !== stops[1]?.dayIndex;
  const startIndex = hasOrigin && legs[0]?.durationSec === null ? 1 : 0;
  return { stops: stops.slice(startIndex), legs: legs.slice(startIndex) };
}

export function listLegEndpoints(stops: TripStop[]): LegEndpoints[] {
  return stops.flatMap((stop, index) => {
    const nextStop = stops[index + 1];
    if (!nextStop) return [];
    const from = { lat: stop.lat, lng: stop.lng };
    const to = { lat: nextStop.lat, lng: nextStop.lng };
    return [{ key: `${from.lat},${from.lng};${to.lat},${to.lng}`, from, to }];
  });
}

export function createStraightLeg({ from, to }: LegEndpoints): Leg {
  return { distanceM: getDistanceM(from, to), durationSec: null, path: [from, to] };
}

/** Rounded up, so that the displayed times add up to the earliest arrival. An unknown duration counts as 0. */
export function getDriveDurationMin(leg: Leg | undefined): number {
  return Math.ceil((leg?.durationSec ?? 0) / 60);
}

/** Null unless every leg is a known road, since a partial total would understate the day. */
export function getDriveTotals(legs: DayLegs): { distanceM: number; durationMin: number } | null {
  const totals = { distanceM: 0, durationMin: 0 };
  for (const leg of legs) {
    if (!leg || leg.durationSec === null) return null;
    totals.distanceM += leg.distanceM;
    totals.durationMin += getDriveDurationMin(leg);
  }
  return totals.distanceM > 0 ? totals : null;
}

/** A straight line replaces each leg that is not loaded. */
export function fillMissingLegs({ stops, legs }: DayRoute): Leg[] {
  return listLegEndpoints(stops).map((endpoints, index) => legs[index] ?? createStraightLeg(endpoints));
}

/** Empty for a route with fewer than two stops. */
export function getDayPath(route: DayRoute): Position[] {
  return fillMissingLegs(route).flatMap((leg) => leg.path);
}

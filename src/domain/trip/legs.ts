import { getDistanceM } from "../geo/distance";
import type { Position } from "../geo/position";
import type { TripStop } from "./trip";

/** The drive between two consecutive stops of a day. */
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

/** No leg connects two days. */
export function listLegEndpoints(stops: TripStop[]): LegEndpoints[] {
  return stops.flatMap((stop, index) => {
    const nextStop = stops[index + 1];
    if (nextStop?.dayIndex !== stop.dayIndex) return [];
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
export function fillMissingLegs(dayStops: TripStop[], legs: DayLegs): Leg[] {
  return listLegEndpoints(dayStops).map((endpoints, index) => legs[index] ?? createStraightLeg(endpoints));
}

/** Empty for a day with fewer than two stops. */
export function getDayPath(dayStops: TripStop[], legs: DayLegs): Position[] {
  return fillMissingLegs(dayStops, legs).flatMap((leg) => leg.path);
}

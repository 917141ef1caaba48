import {
  findStop,
  getDayStops,
  type StopDetails,
  type StopPlace,
  type Trip,
  type TripDetails,
  type TripStop,
} from "./trip";

// Each edit returns a new trip. An edit of a stop that another phone has removed returns the trip unchanged.

type UnorderedStop = Omit<TripStop, "dayIndex" | "order">;

export interface StopTarget {
  dayIndex: number;
  /** The end of the day by default. */
  order?: number;
}

function replaceDayStops(trip: Trip, dayIndex: number, dayStops: UnorderedStop[]): Trip {
  const earlierStops = trip.stops.filter((stop) => stop.dayIndex < dayIndex);
  const orderedStops = dayStops.map((stop, order) => ({ ...stop, dayIndex, order }));
  const laterStops = trip.stops.filter((stop) => stop.dayIndex > dayIndex);
  return { ...trip, stops: [...earlierStops, ...orderedStops, ...laterStops] };
}

export function createStop(id: string, place: StopPlace): UnorderedStop {
  return { ...place, id, plannedTime: null, note: "" };
}

/** Extends the trip if the target is after its last day. */
export function insertStop(trip: Trip, stop: UnorderedStop, { dayIndex, order }: StopTarget): Trip {
  const dayStops: UnorderedStop[] = getDayStops(trip, dayIndex);
  dayStops.splice(order ?? dayStops.length, 0, stop);
  return { ...replaceDayStops(trip, dayIndex, dayStops), days: Math.max(trip.days, dayIndex + 1) };
}

export function removeStop(trip: Trip, stopId: string): Trip {
  const stop = findStop(trip, stopId);
  if (!stop) return trip;
  const remainingStops = getDayStops(trip, stop.dayIndex).filter(({ id }) => id !== stopId);
  return replaceDayStops(trip, stop.dayIndex, remainingStops);
}

/** Undoes `removeStop`, and keeps every edit made since. */
export function restoreStop(trip: Trip, stop: TripStop): Trip {
  return findStop(trip, stop.id) ? trip : insertStop(trip, stop, stop);
}

export function moveStop(trip: Trip, stopId: string, target: StopTarget): Trip {
  const stop = findStop(trip, stopId);
  return stop ? insertStop(removeStop(trip, stopId), stop, target) : trip;
}

export function getTargetAfter({ dayIndex, order }: TripStop): StopTarget {
  return { dayIndex, order: order + 1 };
}

export function duplicateStop(trip: Trip, stopId: string, copyId: string): Trip {
  const stop = findStop(trip, stopId);
  return stop ? insertStop(trip, { ...stop, id: copyId }, getTargetAfter(stop)) : trip;
}

export function updateStop(trip: Trip, stopId: string, changes: Partial<StopDetails>): Trip {
  return { ...trip, stops: trip.stops.map((stop) => (stop.id === stopId ? { ...stop, ...changes } : stop)) };
}

/** The number of stops that shortening the trip to `dayCount` days removes. */
export function countStopsBeyond(stops: TripStop[], dayCount: number): number {
  return stops.filter((stop) => stop.dayIndex >= dayCount).length;
}

/** Stops keep their `dayIndex`, so they move with `startDate`. Those of removed days are removed. */
export function updateDetails(trip: Trip, changes: Partial<TripDetails>): Trip {
  const dayCount = changes.days ?? trip.days;
  return { ...trip, ...changes, stops: trip.stops.filter((stop) => stop.dayIndex < dayCount) };
}

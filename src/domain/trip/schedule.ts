import { getDriveDurationMin, type DayLegs } from "./legs";
import { findStop, getDayStops, type Trip, type TripStop } from "./trip";
import { moveStop, updateStop } from "./trip-edits";

const MINUTES_PER_DAY = 24 * 60;

export interface Arrival {
  /** HH:mm. */
  time: string;
  /** The number of midnights between the stop's day and the arrival. */
  dayOffset: number;
}

function parseTimeToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function toArrival(minutesSinceDayStart: number): Arrival {
  const hours = String(Math.floor(minutesSinceDayStart / 60) % 24).padStart(2, "0");
  const minutes = String(minutesSinceDayStart % 60).padStart(2, "0");
  return { time: `${hours}:${minutes}`, dayOffset: Math.floor(minutesSinceDayStart / MINUTES_PER_DAY) };
}

/**
 * For each stop, the last planned time before it plus the driving since. Null if no earlier stop has a time, or if the
 * result is before the stop's day.
 */
export function getEarliestArrivals(routeStops: TripStop[], legs: DayLegs): (Arrival | null)[] {
  const arrivals: (Arrival | null)[] = [];
  let tripTimeMin = -Infinity;
  for (const [index, { dayIndex, plannedTime }] of routeStops.entries()) {
    const dayStartMin = dayIndex * MINUTES_PER_DAY;
    arrivals.push(tripTimeMin < dayStartMin ? null : toArrival(tripTimeMin - dayStartMin));
    if (plannedTime !== null) tripTimeMin = dayStartMin + parseTimeToMinutes(plannedTime);
    tripTimeMin += getDriveDurationMin(legs[index]);
  }
  return arrivals;
}

export function isPlannedTooEarly({ plannedTime }: TripStop, earliestArrival: Arrival): boolean {
  return plannedTime !== null && (earliestArrival.dayOffset > 0 || plannedTime < earliestArrival.time);
}

/** After midnight, the stop and the rest of its day move to the start of the arrival day, which keeps their order. */
export function rescheduleStop(trip: Trip, stopId: string, { time, dayOffset }: Arrival): Trip {
  let updatedTrip = updateStop(trip, stopId, { plannedTime: time });
  const stop = findStop(trip, stopId);
  if (!stop || dayOffset === 0) return updatedTrip;

  const movedStops = getDayStops(trip, stop.dayIndex).slice(stop.order);
  for (const [order, { id }] of movedStops.entries()) {
    updatedTrip = moveStop(updatedTrip, id, { dayIndex: stop.dayIndex + dayOffset, order });
  }
  return updatedTrip;
}

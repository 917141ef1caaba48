import type { DriveDestination } from "../drive/drive-session";
import { getDayPath, type DayLegs } from "./legs";
import type { TripStop } from "./trip";

/** The last stop, by way of the others. A single stop has no path, so the drive routes to it from the car. */
export function getDayDestination(dayStops: TripStop[], legs: DayLegs): DriveDestination | null {
  const lastStop = dayStops.at(-1);
  if (!lastStop) return null;
  const { name, lat, lng } = lastStop;
  return dayStops.length > 1 ? { name, lat, lng, path: getDayPath(dayStops, legs) } : { name, lat, lng };
}

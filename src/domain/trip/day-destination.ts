import type { DriveDestination } from "../drive/drive-session";
import { getDayPath, type DayRoute } from "./legs";

/** The last stop, by way of the others. A single stop has no path, so the drive routes to it from the car. */
export function getDayDestination(route: DayRoute): DriveDestination | null {
  const lastStop = route.stops.at(-1);
  if (!lastStop) return null;
  const { name, lat, lng } = lastStop;
  return route.stops.length > 1 ? { name, lat, lng, path: getDayPath(route) } : { name, lat, lng };
}

import openRoadImage from "@/assets/images/open-road.jpg";
import type { Trip } from "@/domain/trip/trip";

/** The image of the first stop that has one. */
export function getTripImage(trip: Trip, field: "imageUrl" | "thumbnailUrl"): string | number {
  return trip.stops.find((stop) => stop[field])?.[field] ?? openRoadImage;
}

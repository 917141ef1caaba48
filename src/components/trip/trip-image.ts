import openRoadImage from "@/assets/images/open-road.jpg";
import { findCoverUrl, type Trip } from "@/domain/trip/trip";

export function getTripImage(trip: Trip): string | number {
  return findCoverUrl(trip) ?? openRoadImage;
}

import { useAtomValue } from "jotai";
import { tripsAtom } from "@/atoms/trip-atoms";
import type { Trip } from "@/domain/trip/trip";

/** Null while trips load, and if the current owner has no such trip. `TripFallback` shows either state. */
export function useTrip(tripId: string): Trip | null {
  return useAtomValue(tripsAtom)?.find((trip) => trip.id === tripId) ?? null;
}

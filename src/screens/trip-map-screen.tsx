import type { ReactNode } from "react";
import { TripMap } from "@/components/trip-map/trip-map";
import { TripFallback } from "@/components/trip/trip-fallback";
import type { ScreenProps } from "@/constants/routes";
import { clampDayIndex } from "@/domain/trip/trip";
import { useTrip } from "@/hooks/trip/useTrip";

export function TripMapScreen({ route: { params }, navigation }: ScreenProps<"TripMap">): ReactNode {
  const trip = useTrip(params.tripId);
  if (!trip) return <TripFallback tripId={params.tripId} />;
  return (
    <TripMap
      trip={trip}
      dayIndex={clampDayIndex(trip, params.dayIndex)}
      onDayChange={(dayIndex) => navigation.setParams({ dayIndex })}
    />
  );
}

import type { ReactNode } from "react";
import { TripEditor } from "@/components/trip-editor/trip-editor";
import { TripFallback } from "@/components/trip/trip-fallback";
import type { ScreenProps } from "@/constants/routes";
import { clampDayIndex } from "@/domain/trip/trip";
import { useTrip } from "@/hooks/trip/useTrip";

export function TripEditorScreen({ route: { params }, navigation }: ScreenProps<"TripEditor">): ReactNode {
  const trip = useTrip(params.tripId);
  if (!trip) return <TripFallback tripId={params.tripId} />;
  return (
    <TripEditor
      trip={trip}
      dayIndex={clampDayIndex(trip, params.dayIndex)}
      onDayChange={(dayIndex) => navigation.setParams({ dayIndex })}
    />
  );
}

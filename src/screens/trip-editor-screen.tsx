import { useState, type ReactNode } from "react";
import { TripEditor, type EditorSheet } from "@/components/trip-editor/trip-editor";
import { TripFallback } from "@/components/trip/trip-fallback";
import type { ScreenProps } from "@/constants/routes";
import { clampDayIndex } from "@/domain/trip/trip";
import { useLastNonNullValue } from "@/hooks/app/useLastNonNullValue";
import { useTrip } from "@/hooks/trip/useTrip";

export function TripEditorScreen({ route: { params }, navigation }: ScreenProps<"TripEditor">): ReactNode {
  const [visibleSheet, setVisibleSheet] = useState<EditorSheet | null>(null);
  const storedTrip = useTrip(params.tripId);
  const lastSeenTrip = useLastNonNullValue(storedTrip);
  // A form stays mounted, with its input, when a sync deletes the trip.
  const isFormOpen = visibleSheet === "details" || visibleSheet === "stop";
  const trip = isFormOpen ? lastSeenTrip : storedTrip;

  if (!trip) return <TripFallback tripId={params.tripId} />;
  return (
    <TripEditor
      trip={trip}
      dayIndex={clampDayIndex(trip, params.dayIndex)}
      onDayChange={(dayIndex) => navigation.setParams({ dayIndex })}
      visibleSheet={visibleSheet}
      onSheetChange={setVisibleSheet}
    />
  );
}

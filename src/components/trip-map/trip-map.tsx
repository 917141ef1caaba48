import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip } from "@/domain/trip/trip";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useDayPlan } from "@/hooks/trip/useDayPlan";
import { Screen } from "../layout/screen";
import { ScreenHeader } from "../layout/screen-header";
import { ScrollContent } from "../layout/scroll-content";
import { EmptyState } from "../status/empty-state";
import { DayChips } from "../trip/day-chips";
import { DayMap } from "./day-map";
import { MapStopCard } from "./map-stop-card";

interface Props {
  trip: Trip;
  dayIndex: number;
  onDayChange: (dayIndex: number) => void;
}

export function TripMap({ trip, dayIndex, onDayChange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const plan = useDayPlan(trip, dayIndex);
  const [selectedStopId, setSelectedStopId] = useState<string>();
  const selectedEntry = plan.entries.find((entry) => entry.stop.id === selectedStopId) ?? plan.entries[0];
  const openEditor = (): void => navigation.popTo("TripEditor", { tripId: trip.id, dayIndex });
  const stopCard = selectedEntry && (
    <MapStopCard
      entry={selectedEntry}
      stopCount={plan.stops.length}
      onSelect={(order) => setSelectedStopId(plan.stops[order]?.id)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={trip.name} />} footer={stopCard}>
      <DayChips trip={trip} selectedDayIndex={dayIndex} onSelect={onDayChange} />
      {selectedEntry ? (
        <DayMap plan={plan} selectedStopId={selectedEntry.stop.id} onSelect={setSelectedStopId} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="map-marker-path"
            title={t("tripEditor.emptyDayTitle")}
            message={t("tripEditor.emptyDayMessage")}
            action={{ label: t("tripEditor.planDay"), onPress: openEditor }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

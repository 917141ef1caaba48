import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Sortable, { type SortableGridDragEndParams, type SortableGridProps } from "react-native-sortables";
import { moveStop } from "@/domain/trip/trip-edits";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import type { DayEntry, DayPlan } from "@/hooks/trip/useDayPlan";
import { TimelineEntry } from "./timeline-entry";
import { TimelineOrigin } from "./timeline-origin";

const DRAGGED_ITEM_SCALE = 1.02;

interface Props extends Pick<SortableGridProps<DayEntry>, "scrollableRef"> {
  tripId: string;
  plan: DayPlan;
  onEditStop: (stopId: string) => void;
}

export function DayTimeline({
  tripId,
  plan: { dayIndex, entries, origin },
  scrollableRef,
  onEditStop,
}: Props): ReactNode {
  const { trips } = useServices();
  const runAction = useRunAction();
  const [isDragging, setIsDragging] = useState(false);
  const [failedSaveCount, setFailedSaveCount] = useState(0);

  function handleDragEnd({ key, toIndex }: SortableGridDragEndParams<DayEntry>): void {
    setIsDragging(false);
    const savePromise = trips.editTrip(tripId, (trip) => moveStop(trip, key, { dayIndex, order: toIndex }));
    savePromise.catch(() => setFailedSaveCount((count) => count + 1));
    runAction(savePromise);
  }

  return (
    <View>
      {origin && <TimelineOrigin origin={origin} isLegHidden={isDragging} />}
      <Sortable.Grid
        // The grid keeps its own order, so after a failed save it is remounted to show the stored one.
        key={`${dayIndex}-${failedSaveCount}`}
        data={entries}
        keyExtractor={(entry) => entry.stop.id}
        renderItem={({ item }) => (
          <TimelineEntry
            tripId={tripId}
            entry={item}
            isLegHidden={isDragging}
            onEdit={() => onEditStop(item.stop.id)}
          />
        )}
        columns={1}
        customHandle
        dragActivationDelay={0}
        activeItemScale={DRAGGED_ITEM_SCALE}
        enableActiveItemSnap={false}
        overDrag="vertical"
        reorderTriggerOrigin="touch"
        scrollableRef={scrollableRef}
        onDragStart={() => setIsDragging(true)}
        onDragEnd={handleDragEnd}
      />
    </View>
  );
}

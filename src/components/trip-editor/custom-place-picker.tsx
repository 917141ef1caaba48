import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Position } from "@/domain/geo/position";
import { getDayStops, type StopPlace, type Trip } from "@/domain/trip/trip";
import { useCurrentPosition } from "@/hooks/location/useCurrentPosition";
import { PositionPicker } from "../map/position-picker";
import { createStopPins } from "../trip/stop-pins";

interface Props {
  name: string;
  trip: Trip;
  dayIndex: number;
  onSelect: (place: StopPlace) => void;
  onCancel: () => void;
}

export function CustomPlacePicker({ name, trip, dayIndex, onSelect, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: userPosition } = useCurrentPosition();
  const dayStops = getDayStops(trip, dayIndex);

  function getInitialPositions(): Position[] {
    if (dayStops.length > 0) return dayStops;
    if (trip.stops.length > 0) return trip.stops;
    return userPosition ? [userPosition] : [];
  }

  function selectPosition(position: Position): void {
    onSelect({ ...position, kind: "custom", refId: null, name, imageUrl: null, thumbnailUrl: null });
  }

  return (
    <PositionPicker
      initialPositions={getInitialPositions()}
      referencePins={createStopPins(dayStops)}
      confirmLabel={t("tripEditor.confirmPin")}
      onConfirm={selectPosition}
      onCancel={onCancel}
    />
  );
}

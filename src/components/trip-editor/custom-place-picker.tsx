import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Position } from "@/domain/geo/position";
import { getDayStops, type StopPlace, type Trip } from "@/domain/trip/trip";
import { useCurrentPosition } from "@/hooks/location/useCurrentPosition";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";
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
  const [position, setPosition] = useState<Position | null>(null);
  const dayStops = getDayStops(trip, dayIndex);

  function getInitialPositions(): Position[] {
    if (dayStops.length > 0) return dayStops;
    if (trip.stops.length > 0) return trip.stops;
    return userPosition ? [userPosition] : [];
  }

  function confirmPosition(): void {
    if (!position) return;
    onSelect({ ...position, kind: "custom", refId: null, name, imageUrl: null, thumbnailUrl: null });
  }

  return (
    <>
      <PositionPicker
        position={position}
        onPositionChange={setPosition}
        initialPositions={getInitialPositions()}
        referencePins={createStopPins(dayStops)}
      />
      <ButtonRow>
        <Button variant="outlined" label={t("map.backToSearch")} onPress={onCancel} />
        <Button label={t("tripEditor.confirmPin")} isDisabled={position === null} onPress={confirmPosition} />
      </ButtonRow>
    </>
  );
}

import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { MapPin } from "@/adapters/map/map-adapter";
import type { DriveDestination } from "@/domain/drive/drive-session";
import type { Position } from "@/domain/geo/position";
import { useCurrentPosition } from "@/hooks/location/useCurrentPosition";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";
import { PositionPicker } from "../map/position-picker";

interface Props {
  name: string;
  onSelect: (destination: DriveDestination) => void;
  onCancel: () => void;
}

export function DestinationMap({ name, onSelect, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: userPosition } = useCurrentPosition();
  const [position, setPosition] = useState<Position | null>(null);
  const userPins: MapPin[] = userPosition
    ? [{ ...userPosition, id: "user", image: "user", label: t("map.yourLocation") }]
    : [];

  function confirmPosition(): void {
    if (position) onSelect({ ...position, name });
  }

  return (
    <>
      <PositionPicker
        position={position}
        onPositionChange={setPosition}
        initialPositions={userPins}
        referencePins={userPins}
      />
      <ButtonRow>
        <Button variant="outlined" label={t("map.backToSearch")} onPress={onCancel} />
        <Button label={t("drive.destination.confirmPin")} isDisabled={position === null} onPress={confirmPosition} />
      </ButtonRow>
    </>
  );
}

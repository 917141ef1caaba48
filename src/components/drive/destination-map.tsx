import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { DriveDestination } from "@/domain/drive/drive-session";
import type { Position } from "@/domain/geo/position";
import { useCurrentPosition } from "@/hooks/location/useCurrentPosition";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";
import { PositionPicker } from "../map/position-picker";

interface Props {
  onSelect: (destination: DriveDestination) => void;
  onCancel: () => void;
}

export function DestinationMap({ onSelect, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: userPosition } = useCurrentPosition();
  const [position, setPosition] = useState<Position | null>(null);

  function confirmPosition(): void {
    if (position) onSelect({ ...position, name: t("drive.destination.pinName") });
  }

  return (
    <>
      <PositionPicker
        position={position}
        onPositionChange={setPosition}
        initialPositions={userPosition ? [userPosition] : []}
      />
      <ButtonRow>
        <Button variant="outlined" label={t("drive.destination.backToSearch")} onPress={onCancel} />
        <Button label={t("drive.destination.confirmPin")} isDisabled={position === null} onPress={confirmPosition} />
      </ButtonRow>
    </>
  );
}

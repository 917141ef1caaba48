import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { MapPin } from "@/adapters/map/map-adapter";
import type { DriveDestination } from "@/domain/drive/drive-session";
import { useCurrentPosition } from "@/hooks/location/useCurrentPosition";
import { PositionPicker } from "../map/position-picker";

interface Props {
  name: string;
  onSelect: (destination: DriveDestination) => void;
  onCancel: () => void;
}

export function DestinationMap({ name, onSelect, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: userPosition } = useCurrentPosition();
  const userPins: MapPin[] = userPosition
    ? [{ ...userPosition, id: "user", image: "user", label: t("map.yourLocation") }]
    : [];

  return (
    <PositionPicker
      initialPositions={userPins}
      referencePins={userPins}
      confirmLabel={t("drive.destination.confirmPin")}
      onConfirm={(position) => onSelect({ ...position, name })}
      onCancel={onCancel}
    />
  );
}

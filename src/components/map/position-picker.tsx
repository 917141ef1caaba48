import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MapPin } from "@/adapters/map/map-adapter";
import { SPACING } from "@/constants/layout";
import type { Position } from "@/domain/geo/position";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";
import { Badge } from "../layout/badge";
import { Card } from "../layout/card";
import { StreetMap } from "./street-map";

const MAX_INITIAL_ZOOM = 13;

interface Props {
  /** What the map shows at first, such as the user's position. With none it shows the world. */
  initialPositions: Position[];
  /** Known places that help the user to orient. */
  referencePins: MapPin[];
  confirmLabel: string;
  onConfirm: (position: Position) => void;
  onCancel: () => void;
}

/** A map on which a tap chooses a position, above the buttons that confirm it or return to the search. */
export function PositionPicker({
  initialPositions,
  referencePins,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [position, setPosition] = useState<Position | null>(null);
  const chosenPins: MapPin[] = position
    ? [{ ...position, id: "chosen-position", image: "place", label: t("map.chosenPlace"), zIndex: 1 }]
    : [];

  function confirmPosition(): void {
    if (position) onConfirm(position);
  }

  return (
    <>
      <Card style={styles.picker}>
        <StreetMap
          focusPositions={initialPositions}
          maxFocusZoom={MAX_INITIAL_ZOOM}
          pins={[...referencePins, ...chosenPins]}
          onMapPress={setPosition}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.hint}>
          <Badge tone="surface" icon="gesture-tap" label={t(position ? "map.tapToMove" : "map.tapToChoose")} />
        </View>
      </Card>
      <ButtonRow>
        <Button variant="outlined" label={t("map.backToSearch")} onPress={onCancel} />
        <Button label={confirmLabel} isDisabled={position === null} onPress={confirmPosition} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { height: 280 },
  hint: { alignItems: "center", padding: SPACING.sm, pointerEvents: "none" },
});

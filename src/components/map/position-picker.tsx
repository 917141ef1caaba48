import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";
import type { MapPin } from "@/adapters/map/map-adapter";
import { SPACING } from "@/constants/layout";
import type { Position } from "@/domain/geo/position";
import { Badge } from "../layout/badge";
import { Card } from "../layout/card";
import { StreetMap } from "./street-map";

const MAX_INITIAL_ZOOM = 13;

interface Props {
  position: Position | null;
  onPositionChange: (position: Position) => void;
  /** What the map shows at first, such as the user's position. With none it shows the world. */
  initialPositions: Position[];
  /** Known places that help the user to orient. */
  referencePins?: MapPin[];
  style?: ViewProps["style"];
}

/** A map on which a tap chooses a position. */
export function PositionPicker({
  position,
  onPositionChange,
  initialPositions,
  referencePins = [],
  style,
}: Props): ReactNode {
  const { t } = useTranslation();
  const chosenPins: MapPin[] = position
    ? [
        {
          lat: position.lat,
          lng: position.lng,
          id: "chosen-position",
          image: "place",
          label: t("map.chosenPlace"),
          zIndex: 1,
        },
      ]
    : [];

  return (
    <Card style={[styles.picker, style]}>
      <StreetMap
        focusPositions={initialPositions}
        maxFocusZoom={MAX_INITIAL_ZOOM}
        pins={[...referencePins, ...chosenPins]}
        onMapPress={onPositionChange}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.hint}>
        <Badge tone="surface" icon="gesture-tap" label={t(position ? "map.tapToMove" : "map.tapToChoose")} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picker: { height: 280 },
  hint: { alignItems: "center", padding: SPACING.sm, pointerEvents: "none" },
});

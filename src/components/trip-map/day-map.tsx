import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { fillMissingLegs } from "@/domain/trip/legs";
import type { DayPlan } from "@/hooks/trip/useDayPlan";
import type { MapLine } from "../map/map-canvas";
import { MapCredit } from "../map/map-credit";
import { StreetMap } from "../map/street-map";
import { createStopPins } from "../trip/stop-pins";

interface Props {
  plan: DayPlan;
  selectedStopId: string;
  onSelect: (stopId: string) => void;
}

export function DayMap({ plan: { stops, legs }, selectedStopId, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const lines = fillMissingLegs(stops, legs).map(({ durationSec, path }, index): MapLine => ({
    id: `leg-${index}`,
    kind: durationSec === null ? "straight" : "route",
    path,
  }));

  return (
    <View style={styles.fill}>
      <StreetMap
        focusPositions={stops}
        lines={lines}
        pins={createStopPins(stops, selectedStopId)}
        onPinPress={onSelect}
        style={styles.fill}
      />
      <View style={styles.credit}>
        <MapCredit credit={t("tripEditor.roadCredit")} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  credit: { position: "absolute", right: SPACING.xs, bottom: SPACING.xs },
});

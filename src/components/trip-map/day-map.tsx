import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MapPin } from "@/adapters/map/map-adapter";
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

export function DayMap({ plan: { dayIndex, stops, route }, selectedStopId, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const lines = fillMissingLegs(route).map(({ durationSec, path }, index): MapLine => ({
    id: `leg-${index}`,
    kind: durationSec === null ? "straight" : "route",
    path,
  }));
  const originPins = route.stops
    .filter((stop) => stop.dayIndex < dayIndex)
    .map(({ id, name, lat, lng }): MapPin => ({
      id,
      lat,
      lng,
      image: "origin",
      label: t("tripEditor.origin", { name }),
    }));

  return (
    <View style={styles.container}>
      <StreetMap
        focusPositions={stops}
        lines={lines}
        pins={[...originPins, ...createStopPins(stops, selectedStopId)]}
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
  container: { flex: 1, marginTop: SPACING.sm },
  fill: { flex: 1 },
  credit: { position: "absolute", right: SPACING.xs, bottom: SPACING.xs },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useChangeAnnouncement } from "@/hooks/app/useChangeAnnouncement";
import { useIs24Hour } from "@/hooks/app/useIs24Hour";
import type { DayEntry } from "@/hooks/trip/useDayPlan";
import { joinCaption } from "@/utils/format";
import { formatTimeOfDay } from "@/utils/time-of-day";
import { IconButton } from "../form/icon-button";
import { AppText } from "../layout/app-text";
import { LegSummary } from "../trip/leg-summary";
import { StopImage } from "../trip/stop-image";

interface Props {
  entry: DayEntry;
  stopCount: number;
  onSelect: (order: number) => void;
}

/** The selected stop and its onward drive, with buttons that step through the day without touching the map. */
export function MapStopCard({ entry: { stop, legQuery }, stopCount, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const is24Hour = useIs24Hour();
  const time = stop.plannedTime && formatTimeOfDay(t, stop.plannedTime, is24Hour);
  const position = t("tripEditor.stop.position", { number: stop.order + 1, total: stopCount });
  useChangeAnnouncement(joinCaption(position, stop.name));

  return (
    <View>
      <View style={styles.row}>
        <StopImage stop={stop} />
        <View accessible style={styles.text}>
          <AppText variant="label">{joinCaption(position, time)}</AppText>
          <AppText variant="section" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {stop.name}
          </AppText>
        </View>
      </View>
      <View style={styles.controls}>
        <View style={styles.text}>
          {legQuery ? (
            <LegSummary query={legQuery} />
          ) : (
            <AppText variant="caption">{t("tripEditor.stop.last")}</AppText>
          )}
        </View>
        <IconButton
          variant="tonal"
          icon="chevron-left"
          label={t("tripEditor.stop.previous")}
          isDisabled={stop.order === 0}
          onPress={() => onSelect(stop.order - 1)}
        />
        <IconButton
          variant="tonal"
          icon="chevron-right"
          label={t("tripEditor.stop.next")}
          isDisabled={!legQuery}
          onPress={() => onSelect(stop.order + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  controls: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});

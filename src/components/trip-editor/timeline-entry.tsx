import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import type { DayEntry } from "@/hooks/trip/useDayPlan";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Icon } from "../layout/icon";
import { LegSummary } from "../trip/leg-summary";
import { SceneryList } from "./scenery-list";
import { StopCard } from "./stop-card";
import { MAX_MARKER_FONT_SCALE, TimelineRow } from "./timeline-row";

interface Props {
  tripId: string;
  entry: DayEntry;
  /** During a drag, the leg no longer leads to the stop below it. It keeps its space, so that nothing jumps. */
  isLegHidden: boolean;
  onEdit: () => void;
}

/** A stop, and the drive to the next one. */
export function TimelineEntry({ tripId, entry, isLegHidden, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, plannedTime } = entry.stop;
  const timeLabel =
    plannedTime === null
      ? t("tripEditor.stop.setTime", { name })
      : t("tripEditor.stop.changeTime", { name, time: plannedTime });
  const timeButton = (
    <Touchable role="button" aria-label={timeLabel} onPress={onEdit} style={styles.time}>
      {plannedTime === null ? (
        <Icon name="clock-plus-outline" size={22} color="outline" />
      ) : (
        <AppText variant="row" maxFontSizeMultiplier={MAX_MARKER_FONT_SCALE}>
          {plannedTime}
        </AppText>
      )}
    </Touchable>
  );

  return (
    <View>
      <TimelineRow marker={timeButton} hasLine={entry.legQuery !== undefined && !isLegHidden}>
        <StopCard tripId={tripId} entry={entry} onEdit={onEdit} />
      </TimelineRow>
      {entry.legQuery && (
        <View testID="leg" style={isLegHidden && styles.hidden}>
          <TimelineRow hasLine>
            <LegSummary query={entry.legQuery} />
            <SceneryList areas={entry.scenery} />
          </TimelineRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  hidden: { opacity: 0 },
});

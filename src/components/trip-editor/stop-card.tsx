import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { NEARBY_KINDS, STOP_KIND_ICONS } from "@/constants/stop-kinds";
import { isPlannedTooEarly } from "@/domain/trip/schedule";
import { useColors } from "@/hooks/app/useColors";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import type { DayEntry } from "@/hooks/trip/useDayPlan";
import { useStopActions } from "@/hooks/trip/useStopActions";
import { InlineButton } from "../form/inline-button";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { Icon } from "../layout/icon";
import { ScheduleWarning } from "./schedule-warning";
import { StopSummary } from "./stop-summary";

const MIN_WIDTH_WITH_FULL_LABELS = 350;

interface Props {
  tripId: string;
  entry: DayEntry;
  onEdit: () => void;
}

export function StopCard({ tripId, entry: { stop, earliestArrival, legQuery }, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { openNearby, rescheduleStop } = useStopActions(tripId);
  const hasShortLabels = useIsNarrowLayout(MIN_WIDTH_WITH_FULL_LABELS);
  const hasNearbyLinks = stop.kind !== "food" && stop.kind !== "hotel";

  return (
    <Card>
      <View style={styles.row}>
        <StopSummary tripId={tripId} stop={stop} isLast={!legQuery} onPress={onEdit} />
        <Sortable.Handle>
          <View aria-hidden testID="drag-handle" style={styles.handle}>
            <Icon name="drag-horizontal-variant" size={20} color="onSurfaceVariant" />
          </View>
        </Sortable.Handle>
      </View>
      {stop.note !== "" && (
        <View style={styles.note}>
          <Icon name="note-text-outline" size={18} color="onSurfaceVariant" />
          <AppText variant="caption" color="onSurface" style={styles.noteText}>
            {stop.note}
          </AppText>
        </View>
      )}
      {earliestArrival && isPlannedTooEarly(stop, earliestArrival) && (
        <ScheduleWarning
          dayIndex={stop.dayIndex}
          earliestArrival={earliestArrival}
          onFix={() => rescheduleStop(stop, earliestArrival)}
        />
      )}
      {hasNearbyLinks && (
        <View style={[styles.links, { borderColor: colors.outlineVariant }]}>
          {NEARBY_KINDS.map((kind) => (
            <InlineButton
              key={kind}
              icon={STOP_KIND_ICONS[kind]}
              label={t(hasShortLabels ? `nearby.kinds.${kind}` : `tripEditor.stop.nearby.${kind}`)}
              aria-label={t(`tripEditor.stop.nearby.${kind}`)}
              onPress={() => openNearby(stop, kind)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  handle: { flex: 1, width: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  note: { flexDirection: "row", gap: 6, padding: 10, paddingTop: 0 },
  noteText: { flex: 1 },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-around", borderTopWidth: 1 },
});

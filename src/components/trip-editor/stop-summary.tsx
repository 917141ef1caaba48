import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import type { TripStop } from "@/domain/trip/trip";
import { useIsTimelineNarrow } from "@/hooks/trip/useIsTimelineNarrow";
import { useStopActions } from "@/hooks/trip/useStopActions";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { StopImage } from "../trip/stop-image";
import { VisitAdvice } from "./visit-advice";

interface Props {
  tripId: string;
  stop: TripStop;
  isLast: boolean;
  onPress: () => void;
}

/** The pressable part of a stop's card. Its accessibility actions replace dragging for screen readers. */
export function StopSummary({ tripId, stop, isLast, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { reorderStop, deleteStop } = useStopActions(tripId);
  const isNarrow = useIsTimelineNarrow();
  const accessibilityActions = [
    ...(stop.order > 0 ? [{ name: "moveUp", label: t("tripEditor.stop.moveUp") }] : []),
    ...(isLast ? [] : [{ name: "moveDown", label: t("tripEditor.stop.moveDown") }]),
    { name: "delete", label: t("tripEditor.stop.delete") },
  ];

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === "moveUp") reorderStop(stop, stop.order - 1);
    if (actionName === "moveDown") reorderStop(stop, stop.order + 1);
    if (actionName === "delete") deleteStop(stop);
  }

  return (
    <Touchable
      role="button"
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onPress}
      style={styles.summary}
    >
      {!isNarrow && <StopImage stop={stop} />}
      <View style={styles.text}>
        <AppText variant="row" testID="stop-name" numberOfLines={4}>
          {stop.name}
        </AppText>
        {stop.kind === "area" && stop.refId !== null ? (
          <VisitAdvice areaId={stop.refId} />
        ) : (
          <AppText variant="caption">{t(`tripEditor.kinds.${stop.kind}`)}</AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, padding: 10, paddingRight: 0 },
  text: { flex: 1, gap: 2 },
});

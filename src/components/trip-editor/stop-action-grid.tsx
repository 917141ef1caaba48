import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { NEARBY_KINDS, STOP_KIND_ICONS } from "@/constants/stop-kinds";
import { getDayStops, type Trip, type TripStop } from "@/domain/trip/trip";
import { useStopActions } from "@/hooks/trip/useStopActions";
import { Card } from "../layout/card";
import { StopActionButton } from "./stop-action-button";

export type StopAction = (stop: TripStop) => void;

interface GridItem extends Omit<ComponentProps<typeof StopActionButton>, "onPress"> {
  action: StopAction;
}

interface Props {
  trip: Trip;
  stop: TripStop;
  onMoveToDay: StopAction;
  onSelect: (action: StopAction) => void;
}

export function StopActionGrid({ trip, stop: { dayIndex, order, kind }, onMoveToDay, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { reorderStop, duplicateStop, deleteStop, openNearby, openGuide } = useStopActions(trip.id);
  const isLast = order === getDayStops(trip, dayIndex).length - 1;

  const items: GridItem[] = [
    ...NEARBY_KINDS.map((nearbyKind) => ({
      icon: STOP_KIND_ICONS[nearbyKind],
      label: t(`tripEditor.stop.nearby.${nearbyKind}`),
      action: (stop: TripStop) => openNearby(stop, nearbyKind),
    })),
    {
      icon: "arrow-up",
      label: t("tripEditor.stop.moveUp"),
      isDisabled: order === 0,
      action: (stop) => reorderStop(stop, order - 1),
    },
    {
      icon: "arrow-down",
      label: t("tripEditor.stop.moveDown"),
      isDisabled: isLast,
      action: (stop) => reorderStop(stop, order + 1),
    },
    { icon: "calendar-arrow-right", label: t("tripEditor.stop.moveToDay"), action: onMoveToDay },
    { icon: "content-copy", label: t("tripEditor.stop.duplicate"), action: duplicateStop },
  ];
  if (kind === "area" || kind === "city") {
    items.push({ icon: "headphones", label: t("tripEditor.stop.openGuide"), action: openGuide });
  }
  items.push({
    icon: "trash-can-outline",
    label: t("tripEditor.stop.delete"),
    isDestructive: true,
    action: deleteStop,
  });

  return (
    <Card style={styles.grid}>
      {items.map(({ action, ...buttonProps }) => (
        <StopActionButton key={buttonProps.icon} {...buttonProps} onPress={() => onSelect(action)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", paddingVertical: SPACING.sm },
});

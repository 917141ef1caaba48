import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { getDayDestination } from "@/domain/trip/day-destination";
import { listAreaIds } from "@/domain/trip/trip";
import { MAX_STOPS_PER_DAY } from "@/domain/trip/trip-limits";
import { useSnackbar } from "@/hooks/app/useSnackbar";
import { useStartDrive } from "@/hooks/drive/useStartDrive";
import type { DayPlan } from "@/hooks/trip/useDayPlan";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";

interface Props {
  plan: DayPlan;
  onAddStop: () => void;
}

export function DayActions({ plan: { stops, route }, onAddStop }: Props): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const startDrive = useStartDrive();
  const hasStops = stops.length > 0;

  function handleAddPress(): void {
    if (stops.length < MAX_STOPS_PER_DAY) onAddStop();
    else showSnackbar({ text: t("trips.errors.stops", { maxCount: MAX_STOPS_PER_DAY }) });
  }

  function handleDrivePress(): void {
    const destination = getDayDestination(route);
    startDrive(destination && { ...destination, areaIds: listAreaIds(stops) });
  }

  return (
    <ButtonRow>
      <Button
        variant={hasStops ? "tonal" : "filled"}
        icon="plus"
        label={t("tripEditor.addStop")}
        onPress={handleAddPress}
        style={styles.button}
      />
      {hasStops && (
        <Button icon="steering" label={t("tripEditor.driveDay")} onPress={handleDrivePress} style={styles.button} />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.sm },
});

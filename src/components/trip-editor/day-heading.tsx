import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { getDriveTotals } from "@/domain/trip/legs";
import type { Trip } from "@/domain/trip/trip";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { useFormatters } from "@/hooks/app/useFormatters";
import type { DayPlan } from "@/hooks/trip/useDayPlan";
import { formatDayDate } from "@/services/trip/trip-text";
import { joinCaption } from "@/utils/format";
import { Button } from "../form/button";
import { AppText } from "../layout/app-text";

interface Props {
  trip: Trip;
  plan: DayPlan;
}

export function DayHeading({ trip, plan: { dayIndex, stops, route } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance, formatDuration } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const totals = getDriveTotals(route.legs);
  const caption = joinCaption(
    t("trips.stopCount", { count: stops.length }),
    totals && formatDistance(totals.distanceM),
    totals && t("tripEditor.driving", { duration: formatDuration(totals.durationMin * 60) }),
  );

  return (
    <View style={styles.heading}>
      <View style={[styles.text, isNarrow && styles.fullWidth]}>
        <AppText variant="section" role="heading" maxFontSizeMultiplier={1.4}>
          {formatDayDate(t, trip.startDate, dayIndex)}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
      <Button
        variant="outlined"
        icon="map-outline"
        label={t("tripEditor.map")}
        onPress={() => navigation.navigate("TripMap", { tripId: trip.id, dayIndex })}
        style={styles.mapButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
  fullWidth: { minWidth: "100%" },
  mapButton: { paddingHorizontal: SPACING.md },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { getTripPhase } from "@/domain/trip/calendar";
import type { Trip } from "@/domain/trip/trip";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { formatTripDates } from "@/services/trip/trip-text";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Badge } from "../layout/badge";
import { Card } from "../layout/card";
import { CoverImage } from "../layout/cover-image";
import { SyncStatusLabel } from "./sync-status-label";
import { getTripImage } from "./trip-image";

const MAX_COUNTDOWN_DAYS = 365;

interface Props {
  trip: Trip;
  today: string;
}

export function TripCard({ trip, today }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const phase = getTripPhase(trip, today);
  const dayIndex = phase.kind === "ongoing" ? phase.dayIndex : 0;

  function formatCountdown(dayCount: number): string {
    return dayCount === 1 ? t("trips.startsTomorrow") : t("trips.startsIn", { count: dayCount });
  }

  const badgeArea = (
    <View style={[styles.badgeArea, phase.kind === "past" && styles.pastBadgeArea]}>
      {phase.kind === "upcoming" && phase.daysUntilStart <= MAX_COUNTDOWN_DAYS && (
        <Badge tone="surface" label={formatCountdown(phase.daysUntilStart)} />
      )}
      {phase.kind === "ongoing" && (
        <Badge tone="accent" icon="steering" label={t("trips.ongoing", { number: dayIndex + 1 })} />
      )}
    </View>
  );

  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate("TripEditor", { tripId: trip.id, dayIndex })}
      style={styles.card}
    >
      <Card>
        <CoverImage url={getTripImage(trip, "imageUrl")} header={badgeArea}>
          <AppText variant="title" color="onImage" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.name}>
            {trip.name}
          </AppText>
          <AppText variant="captionStrong" color="onImageAccent">
            {formatTripDates(t, trip)}
          </AppText>
        </CoverImage>
        <View style={styles.footer}>
          <AppText variant="captionStrong">{t("trips.stopCount", { count: trip.stops.length })}</AppText>
          <SyncStatusLabel tripId={trip.id} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  badgeArea: { alignItems: "flex-start", minHeight: 80, padding: SPACING.md },
  pastBadgeArea: { minHeight: 32 },
  name: { fontSize: 22, lineHeight: 28 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    padding: SPACING.md,
  },
});

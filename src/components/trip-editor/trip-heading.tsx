import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import type { Trip } from "@/domain/trip/trip";
import { useSyncStatus } from "@/hooks/trip/useSyncStatus";
import { formatTripDates } from "@/services/trip/trip-text";
import { AppText } from "../layout/app-text";
import { Banner } from "../status/banner";
import { OfflineBanner } from "../status/offline-banner";
import { ConflictNotices } from "../trip/conflict-notices";
import { SyncStatusLabel } from "../trip/sync-status-label";

interface Props {
  trip: Trip;
}

export function TripHeading({ trip }: Props): ReactNode {
  const { t } = useTranslation();
  const syncStatus = useSyncStatus(trip.id);
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {trip.name}
        </AppText>
        <AppText color="onSurfaceVariant">{formatTripDates(t, trip)}</AppText>
        <SyncStatusLabel tripId={trip.id} />
      </View>
      <OfflineBanner message={t("trips.offline")} />
      {syncStatus === "refused" && <Banner tone="warning" icon="cloud-alert-outline" message={t("trips.refused")} />}
      <ConflictNotices tripId={trip.id} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});

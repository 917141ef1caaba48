import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import type { Trip } from "@/domain/trip/trip";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { useSyncStatus } from "@/hooks/trip/useSyncStatus";
import { formatTripDates } from "@/services/trip/trip-text";
import { AppText } from "../layout/app-text";
import { Banner } from "../status/banner";
import { OfflineBanner } from "../status/offline-banner";
import { ConflictNotices } from "../trip/conflict-notices";
import { Postcard } from "../trip/postcard";
import { SyncStatusLabel } from "../trip/sync-status-label";
import { getTripImage } from "../trip/trip-image";

const MIN_WIDTH_WITH_IMAGE = 350;

interface Props {
  trip: Trip;
}

export function TripHeading({ trip }: Props): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_WITH_IMAGE);
  const syncStatus = useSyncStatus(trip.id);
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.text}>
          <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4}>
            {trip.name}
          </AppText>
          <AppText color="onSurfaceVariant">{formatTripDates(t, trip)}</AppText>
          <SyncStatusLabel tripId={trip.id} />
        </View>
        {!isNarrow && <Postcard url={getTripImage(trip, "thumbnailUrl")} style={styles.postcard} />}
      </View>
      <OfflineBanner message={t("trips.offline")} />
      {syncStatus === "refused" && <Banner tone="warning" icon="cloud-alert-outline" message={t("trips.refused")} />}
      <ConflictNotices tripId={trip.id} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  postcard: { width: 80, height: 74, margin: SPACING.xs, transform: [{ rotate: "4deg" }] },
});

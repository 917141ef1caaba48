import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import type { Trip } from "@/domain/trip/trip";
import { useTripDownload } from "@/hooks/trip/useTripDownload";
import { Card } from "../layout/card";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";

const STATUS_ICONS = {
  missing: { icon: "tray-arrow-down" },
  downloading: { icon: "progress-download" },
  waiting: { icon: "cloud-clock-outline" },
  incomplete: { icon: "tray-alert", color: "onTertiaryContainer", backgroundColor: "tertiaryContainer" },
  ready: { icon: "check", color: "onPrimary", backgroundColor: "primary" },
} as const;

interface Props {
  trip: Trip;
  onPress: () => void;
}

export function TripDownloadCard({ trip, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { status } = useTripDownload(trip);
  return (
    <Card style={styles.card}>
      <ListRow
        title={t(`tripDownload.titles.${status}`)}
        caption={t(`tripDownload.captions.${status}`)}
        leading={<IconCircle {...STATUS_ICONS[status]} />}
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
});

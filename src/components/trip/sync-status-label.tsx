import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSyncStatus } from "@/hooks/trip/useSyncStatus";
import { AppText } from "../layout/app-text";
import { Icon } from "../layout/icon";

const STATUS_STYLES = {
  local: { icon: "cellphone", color: "onSurfaceVariant" },
  pending: { icon: "cloud-clock-outline", color: "onTertiaryContainer" },
  refused: { icon: "cloud-alert-outline", color: "onTertiaryContainer" },
  synced: { icon: "cloud-check-outline", color: "onSurfaceVariant" },
} as const;

interface Props {
  tripId: string;
}

export function SyncStatusLabel({ tripId }: Props): ReactNode {
  const { t } = useTranslation();
  const status = useSyncStatus(tripId);
  const { icon, color } = STATUS_STYLES[status];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {t(`trips.syncStatuses.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1 },
});

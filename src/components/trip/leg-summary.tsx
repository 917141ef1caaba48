import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { NetworkError } from "@/api/errors";
import { getDriveDurationMin } from "@/domain/trip/legs";
import { useFormatters } from "@/hooks/app/useFormatters";
import type { LegQuery } from "@/hooks/trip/useDayPlan";
import { joinCaption } from "@/utils/format";
import { TextButton } from "../form/text-button";
import { AppText } from "../layout/app-text";
import { Icon, type IconName } from "../layout/icon";

interface Props {
  query: LegQuery;
}

export function LegSummary({ query: { data: leg, error, refetch } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();

  function getSummary(): { icon: IconName; text: string; canRetry?: boolean } {
    // A request that found no network is retried automatically.
    if (!leg && error instanceof NetworkError) return { icon: "cloud-off-outline", text: t("common.needsConnection") };
    if (!leg && error) return { icon: "alert-circle-outline", text: t("tripEditor.leg.failed"), canRetry: true };
    if (!leg) return { icon: "car-outline", text: t("tripEditor.leg.loading") };
    if (leg.distanceM === 0) return { icon: "map-marker-outline", text: t("tripEditor.leg.noDriving") };

    const distance = formatDistance(leg.distanceM);
    if (leg.durationSec === null) return { icon: "vector-line", text: t("tripEditor.leg.straight", { distance }) };
    return { icon: "car-outline", text: joinCaption(distance, formatDuration(getDriveDurationMin(leg) * 60)) };
  }

  const { icon, text, canRetry } = getSummary();
  return (
    <View style={styles.summary}>
      <Icon name={icon} size={18} color="onSurfaceVariant" />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
      {canRetry && <TextButton label={t("common.retry")} onPress={() => void refetch()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  text: { flex: 1, minWidth: "50%", paddingVertical: 10 },
});

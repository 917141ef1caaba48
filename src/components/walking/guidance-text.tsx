import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { getCompassPoint, type Guidance } from "@/domain/walking/guidance";
import { useFormatters } from "@/hooks/app/useFormatters";
import { AppText } from "../layout/app-text";

interface Props {
  guidance: Guidance;
  /** Undefined until the nearest of several destinations is known. */
  destinationName: string | undefined;
}

export function GuidanceText({ guidance, destinationName }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();

  if (!("distanceM" in guidance)) {
    return (
      <View accessible style={styles.text}>
        <AppText variant="section" maxFontSizeMultiplier={1.7}>
          {t(`walking.${guidance.kind}`)}
        </AppText>
        {destinationName ? <AppText variant="caption">{destinationName}</AppText> : null}
      </View>
    );
  }

  const isRoute = guidance.kind === "route";
  const distanceText = formatDistance(guidance.distanceM);
  return (
    <View accessible style={styles.text}>
      <View style={styles.figures}>
        <AppText variant="title" maxFontSizeMultiplier={1.4}>
          {isRoute ? formatDuration(guidance.durationSec) : distanceText}
        </AppText>
        <AppText variant="transcript" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
          {isRoute ? distanceText : t(`walking.compass.${getCompassPoint(guidance.bearingDeg)}`)}
        </AppText>
      </View>
      <AppText variant="caption" numberOfLines={3} maxFontSizeMultiplier={1.7}>
        {destinationName && t("walking.destination", { name: destinationName })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
});

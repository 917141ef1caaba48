import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Area, Spot } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useMuseumTour, type TourAction } from "@/hooks/museum/useMuseumTour";
import { Button } from "../form/button";
import { RestartVisitButton } from "../guide/restart-visit-button";
import { AppText } from "../layout/app-text";
import { Callout } from "../layout/callout";
import type { IconName } from "../layout/icon";
import { ProgressBar } from "../layout/progress-bar";

const ACTION_ICONS: Record<TourAction, IconName> = {
  playInOrder: "playlist-play",
  pause: "pause",
  resume: "play",
  unlockRest: "lock-open-variant",
};

interface Props {
  area: Area;
  /** In playing order. */
  exhibits: Spot[];
  routeName: string | undefined;
}

export function TourProgress({ area, exhibits, routeName }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { playedCount, remainingDurationSec, action, performAction } = useMuseumTour(area, exhibits);
  const progressText = t("museum.progress", { playedCount, exhibitCount: exhibits.length });
  const remainingText = t("museum.remaining", { duration: formatDuration(remainingDurationSec) });

  return (
    <Callout>
      {routeName !== undefined && (
        <AppText variant="label" color="onTertiaryContainer">
          {routeName}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="row">{progressText}</AppText>
          <AppText variant="caption">{playedCount === exhibits.length ? t("museum.complete") : remainingText}</AppText>
        </View>
        {action ? (
          <Button
            icon={ACTION_ICONS[action]}
            label={t(`museum.${action}`)}
            onPress={performAction}
            style={styles.button}
          />
        ) : (
          <RestartVisitButton areaId={area.id} />
        )}
      </View>
      <ProgressBar fraction={playedCount / exhibits.length} label={progressText} height={6} trackColor="surface" />
    </Callout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  text: { flexGrow: 4, maxWidth: "100%", gap: 2 },
  button: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: SPACING.sm },
});

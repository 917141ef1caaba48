import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { locationPermissionsAtom } from "@/atoms/location-atoms";
import { resumableVisitAtom } from "@/atoms/visit-atoms";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { PlayableTrack } from "@/domain/playback/playable-track";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { joinCaption } from "@/utils/format";
import { IconButton } from "../form/icon-button";
import { AppText } from "../layout/app-text";

interface Props {
  playable: PlayableTrack | null;
}

export function PlayerHeader({ playable }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const areaId = playable?.areaId;
  const spot = playable?.subject.kind === "spot" ? playable.subject : null;
  const isMapAvailable = useAtomValue(locationPermissionsAtom).foreground === "granted";
  const visit = useAtomValue(resumableVisitAtom);
  // A route renumbers the pins, so the catalog order would contradict the map.
  const isOnRoute = visit !== null && visit.areaId === areaId && visit.routeId !== null;
  const spotText = spot && !isOnRoute && t("player.spotOfCount", { order: spot.order, spotCount: spot.spotCount });

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-down" size={30} label={t("player.minimize")} onPress={() => navigation.goBack()} />
      <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.context}>
        {joinCaption(playable?.subtitle, spotText)}
      </AppText>
      <View style={styles.action}>
        {areaId && spot && isMapAvailable ? (
          <IconButton
            icon="map-outline"
            label={t("player.showOnMap")}
            // Merging keeps the active route of a Guide Map that is already open.
            onPress={() => navigation.popTo("GuideMap", { areaId, spotId: spot.spotId }, { merge: true })}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.xs },
  context: { flex: 1, textAlign: "center" },
  action: { width: MIN_TOUCH_SIZE },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Area, Spot } from "@/api/types";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useServices } from "@/hooks/app/useServices";
import { useIsSpotPlayed } from "@/hooks/visit/useIsSpotPlayed";
import { toSpotTrack } from "@/services/playback/playable-tracks";
import { Touchable } from "../form/touchable";
import { Icon } from "../layout/icon";
import { TrackRow } from "../player/track-row";
import { SpotVideoLink } from "../video/spot-video-link";

interface Props {
  area: Area;
  exhibit: Spot;
}

export function ExhibitRow({ area, exhibit }: Props): ReactNode {
  const { t } = useTranslation();
  const { visits } = useServices();
  const isPlayed = useIsSpotPlayed(exhibit);
  const caption = exhibit.exhibitNumber && t("museum.exhibitNumber", { number: exhibit.exhibitNumber });

  const playedCheckbox = (
    <Touchable
      role="checkbox"
      aria-label={t("museum.markPlayed", { name: exhibit.name })}
      aria-checked={isPlayed}
      onPress={() => visits.setSpotPlayed(area.id, exhibit.id, !isPlayed)}
      style={styles.checkbox}
    >
      <Icon name={isPlayed ? "check-circle" : "check-circle-outline"} color={isPlayed ? "primary" : "outline"} />
    </Touchable>
  );

  return (
    <>
      <TrackRow playable={toSpotTrack(area, exhibit)} caption={caption} actions={playedCheckbox} />
      <SpotVideoLink area={area} spot={exhibit} />
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});

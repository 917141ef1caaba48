import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Area, Spot } from "@/api/types";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { useServices } from "@/hooks/app/useServices";
import { useIsSpotPlayed } from "@/hooks/visit/useIsSpotPlayed";
import { toSpotTrack } from "@/services/playback/playable-tracks";
import { Touchable } from "../form/touchable";
import { Icon } from "../layout/icon";
import { TrackRow } from "../player/track-row";
import { SpotVideoLink } from "../video/spot-video-link";

/** In a narrower window, a long word does not fit between a full-size thumbnail and the two controls. */
const MIN_WIDTH_FOR_FULL_THUMBNAIL = 340;
const SMALL_THUMBNAIL_SIZE = 40;

interface Props {
  area: Area;
  exhibit: Spot;
}

export function ExhibitRow({ area, exhibit }: Props): ReactNode {
  const { t } = useTranslation();
  const { visits } = useServices();
  const isPlayed = useIsSpotPlayed(exhibit);
  const thumbnailSize = useIsNarrowLayout(MIN_WIDTH_FOR_FULL_THUMBNAIL) ? SMALL_THUMBNAIL_SIZE : undefined;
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
      <TrackRow
        playable={toSpotTrack(area, exhibit)}
        caption={caption}
        actions={playedCheckbox}
        thumbnailSize={thumbnailSize}
      />
      <SpotVideoLink area={area} spot={exhibit} />
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});

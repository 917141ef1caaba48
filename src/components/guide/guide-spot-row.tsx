import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area } from "@/api/types";
import { useDistanceText } from "@/hooks/guide/useDistanceText";
import type { GuideSpot } from "@/hooks/guide/useGuideSpots";
import { useIsSpotPlayed } from "@/hooks/visit/useIsSpotPlayed";
import { joinCaption } from "@/utils/format";
import { TrackRow } from "../player/track-row";
import { SpotVideoButton } from "../video/spot-video-button";

interface Props {
  area: Area;
  spot: GuideSpot;
  /** By default a press plays the spot. */
  onPress?: () => void;
}

export function GuideSpotRow({ area, spot, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const distanceText = useDistanceText(spot);
  const isPlayed = useIsSpotPlayed(spot);
  const numberText = spot.number === null ? null : t("area.spotNumber", { number: spot.number });

  return (
    <TrackRow
      playable={spot.playable}
      caption={joinCaption(isPlayed ? t("area.played") : numberText, distanceText)}
      actions={<SpotVideoButton area={area} spot={spot} />}
      onPress={onPress}
    />
  );
}

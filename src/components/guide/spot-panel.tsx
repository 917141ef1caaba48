import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area, Route } from "@/api/types";
import { useDistanceText } from "@/hooks/guide/useDistanceText";
import type { GuideSpot } from "@/hooks/guide/useGuideSpots";
import { useIsSpotPlayed } from "@/hooks/visit/useIsSpotPlayed";
import { formatPlaybackTime, joinCaption } from "@/utils/format";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";
import { Thumbnail } from "../layout/thumbnail";
import { LabelledPlayButton } from "../player/labelled-play-button";
import { SpotVideoButton } from "../video/spot-video-button";
import { PlaceSummary } from "./place-summary";

interface Props {
  area: Area;
  route: Route | undefined;
  spot: GuideSpot;
  onNavigate: () => void;
  onClose: () => void;
}

export function SpotPanel({ area, route, spot, onNavigate, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const distanceText = useDistanceText(spot);
  const isPlayed = useIsSpotPlayed(spot);
  const lengthText = t("guide.audioLength", { length: formatPlaybackTime(spot.playable.track.durationSec) });
  const spotCount = route ? route.spotIds.length : area.spots.length;
  const label =
    spot.number === null
      ? t("route.offRoute")
      : joinCaption(t("guide.spotOfCount", { number: spot.number, spotCount }), route?.name);

  return (
    <>
      <PlaceSummary
        leading={<Thumbnail url={spot.thumbnailUrl} size={64} />}
        label={label}
        name={spot.name}
        caption={joinCaption(distanceText, lengthText, isPlayed && t("area.played"))}
        onClose={onClose}
      />
      <ButtonRow>
        <LabelledPlayButton playable={spot.playable} />
        <Button variant="tonal" icon="navigation-variant" label={t("walking.navigate")} onPress={onNavigate} />
        {spot.videoId !== null && <SpotVideoButton area={area} spot={spot} isLabelVisible />}
      </ButtonRow>
    </>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area, Spot } from "@/api/types";
import { useTrackStatus } from "@/hooks/playback/useTrackStatus";
import { useIsSpotPlayed } from "@/hooks/visit/useIsSpotPlayed";
import { toSpotTrack } from "@/services/playback/playable-tracks";
import { joinCaption } from "@/utils/format";
import { TrackRow } from "../player/track-row";
import { SpotVideoLink } from "../video/spot-video-link";

interface Props {
  area: Area;
  spot: Spot;
  caption: string | null;
}

export function SpotRow({ area, spot, caption }: Props): ReactNode {
  const { t } = useTranslation();
  const isPlayed = useIsSpotPlayed(spot);
  const isCurrent = useTrackStatus(spot.audioId) !== "idle";
  return (
    <>
      <TrackRow
        playable={toSpotTrack(area, spot)}
        caption={joinCaption(caption, isPlayed && !isCurrent && t("area.played"))}
      />
      <SpotVideoLink area={area} spot={spot} />
    </>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { DriveStory } from "@/domain/drive/drive-story";
import { getDistanceM } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import { useFormatters } from "@/hooks/app/useFormatters";
import { toStoryTrack } from "@/services/playback/playable-tracks";
import { joinCaption } from "@/utils/format";
import { TrackRow } from "../player/track-row";

interface Props {
  story: DriveStory;
  userPosition?: Position | null;
}

export function StoryRow({ story, userPosition }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distanceText = userPosition && formatDistance(getDistanceM(userPosition, story.anchor));
  return (
    <TrackRow
      playable={toStoryTrack(story)}
      caption={joinCaption(t(`drive.categories.${story.category}`), distanceText)}
    />
  );
}

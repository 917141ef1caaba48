import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PlayableTrack } from "@/domain/playback/playable-track";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { usePlayTrack } from "@/hooks/playback/usePlayTrack";
import { useStatusText } from "@/hooks/playback/useStatusText";
import { formatPlaybackTime, joinCaption } from "@/utils/format";
import { ListRow } from "../layout/list-row";
import { PlayButton } from "./play-button";
import { TrackThumbnail } from "./track-thumbnail";

interface Props {
  playable: PlayableTrack;
  /** Precedes the duration or the playback status. */
  caption?: string | null;
  /** Controls before the play button. */
  actions?: ReactNode;
  thumbnailSize?: number;
  /** By default a press on the row plays the track, or opens the Player if it is the current one. */
  onPress?: () => void;
}

export function TrackRow({ playable, caption, actions, thumbnailSize, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, resumePositionSec, performAction } = usePlayTrack(playable);
  const statusText = useStatusText(status);
  const isCurrent = status !== "idle";

  function getProgressText(): string {
    const { durationSec } = playable.track;
    if (resumePositionSec === null) return formatPlaybackTime(durationSec);
    return t("player.timeLeft", { time: formatPlaybackTime(durationSec - resumePositionSec) });
  }

  function playOrOpenPlayer(): void {
    if (isCurrent) navigation.navigate("Player");
    else performAction();
  }

  return (
    <ListRow
      title={playable.title}
      caption={joinCaption(caption, statusText ?? getProgressText())}
      leading={<TrackThumbnail url={playable.thumbnailUrl} size={thumbnailSize} />}
      actions={
        <>
          {actions}
          <PlayButton playable={playable} />
        </>
      }
      isHighlighted={isCurrent}
      onPress={onPress ?? playOrOpenPlayer}
    />
  );
}

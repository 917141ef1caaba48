import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { HistoryEntry } from "@/api/types";
import { useServices } from "@/hooks/app/useServices";
import { useRunWithAccess } from "@/hooks/membership/useRunWithAccess";
import { useResumePosition } from "@/hooks/playback/useResumePosition";
import { toHistoryTrack } from "@/services/playback/playable-tracks";
import { IconButton } from "../form/icon-button";
import { TrackRow } from "../player/track-row";

interface Props {
  entry: HistoryEntry;
}

export function HistoryRow({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const runWithAccess = useRunWithAccess();
  const isUnfinished = useResumePosition(entry.trackId) !== null;
  const playable = toHistoryTrack(entry);

  const replayButton = (
    <IconButton
      icon="replay"
      color="onSurfaceVariant"
      label={t("history.replay", { title: entry.title })}
      onPress={() => runWithAccess(entry, () => playback.playTrack(playable))}
    />
  );

  return <TrackRow playable={playable} caption={entry.subtitle} actions={isUnfinished && replayButton} />;
}

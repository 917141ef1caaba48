import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { currentTrackAtom } from "@/atoms/playback-atoms";
import { Screen } from "@/components/layout/screen";
import { IdlePlayer } from "@/components/player/idle-player";
import { PlayerContent } from "@/components/player/player-content";
import { PlayerHeader } from "@/components/player/player-header";
import { useLastNonNullValue } from "@/hooks/app/useLastNonNullValue";

export function PlayerScreen(): ReactNode {
  const currentTrack = useAtomValue(currentTrackAtom);
  const lastTrack = useLastNonNullValue(currentTrack);

  return (
    <Screen header={<PlayerHeader playable={currentTrack} />} hasMiniPlayer={false}>
      {currentTrack ? <PlayerContent item={currentTrack} /> : <IdlePlayer lastTrack={lastTrack} />}
    </Screen>
  );
}

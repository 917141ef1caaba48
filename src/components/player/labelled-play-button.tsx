import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TRACK_ACTION_ICONS } from "@/constants/player";
import type { PlayableTrack } from "@/domain/playback/playable-track";
import { usePlayTrack } from "@/hooks/playback/usePlayTrack";
import { Button } from "../form/button";

interface Props {
  playable: PlayableTrack;
}

export function LabelledPlayButton({ playable }: Props): ReactNode {
  const { t } = useTranslation();
  const { action, performAction } = usePlayTrack(playable);
  return <Button icon={TRACK_ACTION_ICONS[action]} label={t(`player.actions.${action}`)} onPress={performAction} />;
}

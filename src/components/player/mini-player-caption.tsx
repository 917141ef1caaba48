import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { playbackStatusAtom, positionSecAtom } from "@/atoms/playback-atoms";
import type { PlayableTrack } from "@/domain/playback/playable-track";
import { useStatusText } from "@/hooks/playback/useStatusText";
import { formatPlaybackTime, joinCaption } from "@/utils/format";
import { AppText } from "../layout/app-text";

interface Props {
  playable: PlayableTrack;
}

export function MiniPlayerCaption({ playable }: Props): ReactNode {
  const { t } = useTranslation();
  const status = useAtomValue(playbackStatusAtom);
  const statusText = useStatusText(status);
  const positionSec = useAtomValue(positionSecAtom);
  const timeLeft = t("player.timeLeft", { time: formatPlaybackTime(playable.track.durationSec - positionSec) });

  return (
    <AppText
      variant="caption"
      color={status === "failed" ? "inversePrimary" : "inverseOnSurfaceVariant"}
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
      style={styles.caption}
    >
      {status === "loading" || status === "failed" ? statusText : joinCaption(timeLeft, playable.subtitle)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { fontVariant: ["tabular-nums"] },
});

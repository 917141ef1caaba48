import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { playbackFailureAtom } from "@/atoms/playback-atoms";
import { SEEK_STEP_SEC } from "@/constants/player";
import type { PlayableTrack } from "@/domain/playback/playable-track";
import { useServices } from "@/hooks/app/useServices";
import { IconButton } from "../form/icon-button";
import { PlayButton } from "./play-button";
import { PlaybackFailureBanner } from "./playback-failure-banner";
import { SeekBar } from "./seek-bar";
import { SpeedButton } from "./speed-button";

const ICON_SIZE = 32;

interface Props {
  playable: PlayableTrack;
}

export function PlayerControls({ playable }: Props): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const failure = useAtomValue(playbackFailureAtom);

  return (
    <View>
      {failure ? (
        <PlaybackFailureBanner playable={playable} failure={failure} />
      ) : (
        // The key cancels a drag that outlasts its track.
        <SeekBar key={playable.track.id} durationSec={playable.track.durationSec} />
      )}
      <View style={styles.buttons}>
        <SpeedButton />
        <IconButton
          icon="rewind-15"
          size={ICON_SIZE}
          label={t("player.seekBack")}
          isDisabled={failure !== null}
          onPress={() => playback.seekBy(-SEEK_STEP_SEC)}
        />
        <PlayButton playable={playable} size={72} />
        <IconButton
          icon="fast-forward-15"
          size={ICON_SIZE}
          label={t("player.seekForward")}
          isDisabled={failure !== null}
          onPress={() => playback.seekBy(SEEK_STEP_SEC)}
        />
        <IconButton icon="skip-next" size={ICON_SIZE} label={t("player.skip")} onPress={() => playback.skipTrack()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});

import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { playbackFailureAtom } from "@/atoms/playback-atoms";
import { SPACING } from "@/constants/layout";
import { DRIVE_TOUCH_SIZE, SEEK_STEP_SEC } from "@/constants/player";
import type { PlayableTrack } from "@/domain/playback/playable-track";
import { useServices } from "@/hooks/app/useServices";
import { IconButton } from "../form/icon-button";
import { PlayButton } from "../player/play-button";

interface Props {
  playable: PlayableTrack;
}

export function DriveControls({ playable }: Props): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const failure = useAtomValue(playbackFailureAtom);
  return (
    <View style={styles.controls}>
      <IconButton
        variant="tonal"
        icon="rewind-15"
        size={DRIVE_TOUCH_SIZE}
        label={t("player.seekBack")}
        isDisabled={failure !== null}
        onPress={() => playback.seekBy(-SEEK_STEP_SEC)}
      />
      <PlayButton playable={playable} size={104} />
      <IconButton
        variant="tonal"
        icon="skip-next"
        size={DRIVE_TOUCH_SIZE}
        label={t("player.skip")}
        onPress={() => playback.skipTrack()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-around", paddingVertical: SPACING.xs },
});

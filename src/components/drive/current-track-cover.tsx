import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { playbackFailureAtom, playbackStatusAtom } from "@/atoms/playback-atoms";
import { SPACING } from "@/constants/layout";
import type { PlayableTrack } from "@/domain/playback/playable-track";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { joinCaption } from "@/utils/format";
import { AppText } from "../layout/app-text";
import { PlaybackProgressBar } from "../player/playback-progress-bar";
import { DriveCover } from "./drive-cover";

interface Props {
  playable: PlayableTrack;
}

export function CurrentTrackCover({ playable: { imageUrl, subject, subtitle, title, track } }: Props): ReactNode {
  const { t } = useTranslation();
  const status = useAtomValue(playbackStatusAtom);
  const failure = useAtomValue(playbackFailureAtom);
  const failureText = failure && t(`player.failures.${failure}`);
  const statusText = status !== "idle" && !failure && t(`player.statuses.${status}`);
  const topicText = subject.kind === "story" ? t(`drive.categories.${subject.story.category}`) : subtitle;
  useAnnouncement(failureText);

  return (
    <DriveCover imageUrl={imageUrl} label={joinCaption(statusText, topicText)} title={title} style={styles.cover}>
      {failureText ? (
        <AppText color="onImage" maxFontSizeMultiplier={1.4}>
          {failureText}
        </AppText>
      ) : (
        <View style={styles.progress}>
          <PlaybackProgressBar durationSec={track.durationSec} height={6} trackColor="outline" />
        </View>
      )}
    </DriveCover>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1 },
  progress: { paddingTop: SPACING.sm },
});

import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { playbackFailureAtom, transcriptAtom } from "@/atoms/playback-atoms";
import { SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import { Skeleton } from "../skeletons/skeleton";
import { SkeletonBlock } from "../skeletons/skeleton-block";
import { PanelMessage } from "./panel-message";
import { TimedTranscript } from "./timed-transcript";

const SKELETON_LINE_WIDTHS = ["96%", "88%", "100%", "92%", "55%"] as const;

export function TrackTranscript(): ReactNode {
  const { t } = useTranslation();
  const transcript = useAtomValue(transcriptAtom);
  const failure = useAtomValue(playbackFailureAtom);

  if (!transcript && failure) return <PanelMessage icon="text" message={t("player.transcriptUnavailable")} />;
  if (!transcript) {
    return (
      <Skeleton style={styles.content}>
        {SKELETON_LINE_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={15} />
        ))}
      </Skeleton>
    );
  }
  if (transcript.cues.length > 0) return <TimedTranscript cues={transcript.cues} />;
  if (transcript.text === "") return <PanelMessage icon="text" message={t("player.noTranscript")} />;
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
      <AppText variant="transcript">{transcript.text}</AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
});

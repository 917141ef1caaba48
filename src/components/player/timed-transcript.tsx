import { useAtomValue } from "jotai";
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { activeCueIndexAtom } from "@/atoms/playback-atoms";
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { Transcript } from "@/domain/playback/transcript";
import { useServices } from "@/hooks/app/useServices";
import { Button } from "../form/button";
import { TranscriptCue } from "./transcript-cue";

interface Props {
  cues: Transcript["cues"];
}

/** Keeps the active cue at the top, until the user scrolls. */
export function TimedTranscript({ cues }: Props): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const activeCueIndex = useAtomValue(activeCueIndexAtom);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [offsetsByCueIndex, setOffsetsByCueIndex] = useState<Record<number, number>>({});
  const activeOffsetY = offsetsByCueIndex[activeCueIndex];

  useEffect(() => {
    if (!isFollowing || activeOffsetY === undefined) return;
    scrollViewRef.current?.scrollTo({ y: activeOffsetY - SPACING.sm, animated: !isMotionReduced });
  }, [activeOffsetY, isFollowing, isMotionReduced]);

  function seekToCue(startSec: number): void {
    playback.seekTo(startSec);
    setIsFollowing(true);
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        testID="transcript"
        nestedScrollEnabled
        onScrollBeginDrag={() => setIsFollowing(false)}
        contentContainerStyle={styles.content}
      >
        {cues.map((cue, cueIndex) => (
          <TranscriptCue
            key={cueIndex}
            text={cue.text}
            isActive={cueIndex === activeCueIndex}
            onPress={() => seekToCue(cue.startSec)}
            onOffsetChange={(offsetY) => setOffsetsByCueIndex((offsets) => ({ ...offsets, [cueIndex]: offsetY }))}
          />
        ))}
      </ScrollView>
      {!isFollowing && (
        <Button
          icon="sync"
          label={t("player.followTranscript")}
          onPress={() => setIsFollowing(true)}
          style={styles.followButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.sm, paddingBottom: MIN_TOUCH_SIZE + SPACING.lg },
  followButton: { position: "absolute", bottom: SPACING.sm, alignSelf: "center", boxShadow: FLOATING_SHADOW },
});

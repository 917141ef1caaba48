import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { currentTrackAtom, playbackStatusAtom } from "@/atoms/playback-atoms";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { SEEK_STEP_SEC } from "@/constants/player";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useColors } from "@/hooks/app/useColors";
import { useIsKeyboardVisible } from "@/hooks/app/useIsKeyboardVisible";
import { useServices } from "@/hooks/app/useServices";
import { IconButton } from "../form/icon-button";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { MiniPlayerCaption } from "./mini-player-caption";
import { PlayButton } from "./play-button";
import { PlaybackProgressBar } from "./playback-progress-bar";
import { TrackThumbnail } from "./track-thumbnail";

/** Takes up space in its parent, so it covers nothing. Renders nothing without a track, or above the keyboard. */
export function MiniPlayer(): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const colors = useColors();
  const navigation = useAppNavigation();
  const currentTrack = useAtomValue(currentTrackAtom);
  const status = useAtomValue(playbackStatusAtom);
  const isKeyboardVisible = useIsKeyboardVisible();
  useAnnouncement(status === "failed" ? t("player.failures.audio") : null);

  if (!currentTrack || isKeyboardVisible) return null;
  return (
    <View testID="mini-player" style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
      <View style={styles.row}>
        <Touchable
          role="button"
          aria-label={t("player.open", { title: currentTrack.title })}
          onPress={() => navigation.navigate("Player")}
          style={styles.summary}
        >
          <TrackThumbnail url={currentTrack.thumbnailUrl} size={42} />
          <View style={styles.text}>
            <AppText variant="row" color="inverseOnSurface" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {currentTrack.title}
            </AppText>
            <MiniPlayerCaption playable={currentTrack} />
          </View>
        </Touchable>
        {status === "playing" ? (
          <IconButton
            icon="rewind-15"
            label={t("player.seekBack")}
            color="inverseOnSurface"
            onPress={() => playback.seekBy(-SEEK_STEP_SEC)}
          />
        ) : (
          <IconButton
            icon="close"
            label={t("player.stop")}
            color="inverseOnSurface"
            onPress={() => playback.stopPlayback()}
          />
        )}
        <PlayButton playable={currentTrack} variant="inverse" size={38} />
      </View>
      <View style={styles.progress}>
        <PlaybackProgressBar durationSec={currentTrack.track.durationSec} height={2} trackColor="outline" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { margin: SPACING.sm, marginTop: SPACING.xs, borderRadius: BORDER_RADIUS, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", paddingTop: 3, paddingRight: 6 },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.sm,
    paddingVertical: 5,
  },
  text: { flex: 1 },
  progress: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
});

import { Slider } from "@miblanchard/react-native-slider";
import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { positionSecAtom } from "@/atoms/playback-atoms";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { SEEK_STEP_SEC } from "@/constants/player";
import { useColors } from "@/hooks/app/useColors";
import { useServices } from "@/hooks/app/useServices";
import { formatPlaybackTime } from "@/utils/format";
import { AppText } from "../layout/app-text";

const SLIDER_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface Props {
  durationSec: number;
}

export function SeekBar({ durationSec }: Props): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const colors = useColors();
  const playbackPositionSec = useAtomValue(positionSecAtom);
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const positionSec = dragPositionSec ?? playbackPositionSec;
  const positionText = formatPlaybackTime(positionSec);

  function updateDrag([valueSec = 0]: number[]): void {
    setDragPositionSec(valueSec);
  }

  function completeDrag([valueSec = 0]: number[]): void {
    playback.seekTo(valueSec);
    setDragPositionSec(null);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    playback.seekBy(nativeEvent.actionName === "increment" ? SEEK_STEP_SEC : -SEEK_STEP_SEC);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t("player.position")}
      aria-valuetext={t("player.positionOfDuration", {
        position: positionText,
        duration: formatPlaybackTime(durationSec),
      })}
      accessibilityActions={SLIDER_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <Slider
        value={positionSec}
        maximumValue={durationSec}
        onSlidingStart={updateDrag}
        onValueChange={updateDrag}
        onSlidingComplete={completeDrag}
        minimumTrackTintColor={colors.tertiary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.tertiary}
        containerStyle={styles.slider}
        thumbStyle={styles.thumb}
      />
      <View style={styles.times}>
        <AppText variant="caption" style={styles.time}>
          {positionText}
        </AppText>
        <AppText variant="caption" style={styles.time}>
          −{formatPlaybackTime(durationSec - Math.floor(positionSec))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  thumb: { width: 14, height: 14, borderRadius: 7 },
  times: { flexDirection: "row", justifyContent: "space-between", marginTop: -SPACING.md, pointerEvents: "none" },
  time: { fontVariant: ["tabular-nums"] },
});

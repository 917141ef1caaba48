import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { ColorRole } from "@/constants/colors";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { TRACK_ACTION_ICONS } from "@/constants/player";
import type { PlayableTrack } from "@/domain/playback/playable-track";
import { useColors } from "@/hooks/app/useColors";
import { usePlayTrack } from "@/hooks/playback/usePlayTrack";
import { Touchable } from "../form/touchable";
import { IconCircle } from "../layout/icon-circle";

const VARIANTS = {
  tonal: { background: "primaryContainer", foreground: "primary" },
  muted: { background: "surfaceVariant", foreground: "onSurfaceVariant" },
  filled: { background: "primary", foreground: "onPrimary" },
  inverse: { background: "inverseOnSurface", foreground: "inverseSurface" },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

interface Props {
  playable: PlayableTrack;
  /** By default, `filled` for the current track, `muted` for a locked one and `tonal` for any other. */
  variant?: keyof typeof VARIANTS;
  size?: number;
}

export function PlayButton({ playable, variant, size = 40 }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { status, action, performAction } = usePlayTrack(playable);
  const idleVariant = action === "unlock" ? "muted" : "tonal";
  const { background, foreground } = VARIANTS[variant ?? (status === "idle" ? idleVariant : "filled")];
  const isLoading = status === "loading";
  const circleStyle = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[background] };

  return (
    <Touchable
      role="button"
      aria-label={t(`player.trackActions.${action}`, { title: playable.title })}
      aria-busy={isLoading}
      onPress={performAction}
      style={[styles.touchTarget, styles.centered]}
    >
      {isLoading ? (
        <View style={[styles.centered, circleStyle]}>
          <ActivityIndicator aria-hidden size={size > MIN_TOUCH_SIZE ? "large" : "small"} color={colors[foreground]} />
        </View>
      ) : (
        <IconCircle icon={TRACK_ACTION_ICONS[action]} size={size} color={foreground} backgroundColor={background} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  centered: { alignItems: "center", justifyContent: "center" },
});

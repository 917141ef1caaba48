import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCRIM_FADE_COLORS } from "@/constants/colors";
import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { AppText } from "./app-text";
import { BackButton } from "./back-button";

const FADE_DURATION_MS = 160;
/** How far the status bar's scrim extends below it. */
const SCRIM_OVERHANG = 36;

interface Props {
  title: string;
  /** True once the cover has scrolled away: the header turns opaque and shows `title`. */
  isOpaque: boolean;
  /** Pass false when `actions` has a Close button. */
  hasBackButton?: boolean;
  actions?: ReactNode;
}

/** Floats over a cover image, and keeps Back in reach while the screen scrolls. */
export function CoverHeader({ title, isOpaque, hasBackButton = true, actions }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }) }));
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.outlineVariant };

  return (
    <View style={[styles.header, isOpaque ? null : styles.transparent, { paddingTop: insets.top + SPACING.sm }]}>
      {isFocused && !isOpaque && <StatusBar style="light" />}
      <LinearGradient
        colors={SCRIM_FADE_COLORS}
        start={{ x: 0.5, y: 1 }}
        end={{ x: 0.5, y: 0 }}
        style={[styles.layer, styles.scrim, { height: insets.top + SCRIM_OVERHANG }]}
      />
      <Animated.View style={[styles.layer, styles.background, colorStyle, fadeStyle]} />
      {hasBackButton && <BackButton variant="floating" />}
      <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
        <AppText variant="section" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
      </Animated.View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.sm,
  },
  transparent: { pointerEvents: "box-none" },
  layer: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  scrim: { opacity: 0.8 },
  background: { bottom: 0, borderBottomWidth: 1 },
  title: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: "center", pointerEvents: "none" },
});

import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCRIM_COLORS } from "@/constants/colors";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { AppText } from "./app-text";
import { MediaImage } from "./media-image";

/** Below the status bar. */
export const COVER_HEIGHT = 256;
const MIN_UNSHADED_HEIGHT = 80;
const FADE_HEIGHT = 96;

export interface CoverHeadingProps {
  imageUrl: string;
  title: string;
  /** The small label above the title. */
  overline: string;
  badge?: ReactNode;
}

/** The gradient grows with the text, so a title of several lines stays legible. */
export function CoverHeading({ imageUrl, title, overline, badge }: CoverHeadingProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.cover, { minHeight: insets.top + COVER_HEIGHT, paddingTop: insets.top + MIN_UNSHADED_HEIGHT }]}
    >
      <MediaImage url={imageUrl} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={[SCRIM_COLORS.transparent, SCRIM_COLORS.top]} style={styles.fade} />
      <LinearGradient colors={[SCRIM_COLORS.top, SCRIM_COLORS.bottom]} style={styles.text}>
        <AppText variant="label" color="onImageAccent" maxFontSizeMultiplier={1.4}>
          {overline}
        </AppText>
        <View style={styles.titleRow}>
          <AppText variant="title" role="heading" color="onImage" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: "flex-end" },
  fade: { height: FADE_HEIGHT },
  text: { gap: 2, padding: SCREEN_PADDING, paddingTop: 0 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  title: { flexGrow: 1, maxWidth: "100%", fontSize: 28, lineHeight: 34 },
});

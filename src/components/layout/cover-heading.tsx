import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { AppText } from "./app-text";
import { CoverImage } from "./cover-image";

/** Below the status bar. */
export const COVER_HEIGHT = 256;
const MIN_UNSHADED_HEIGHT = 112;

export interface CoverHeadingProps {
  imageUrl: string;
  title: string;
  /** The small label above the title. */
  overline: string;
  badge?: ReactNode;
}

export function CoverHeading({ imageUrl, title, overline, badge }: CoverHeadingProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <CoverImage
      url={imageUrl}
      textPadding={SCREEN_PADDING}
      style={{ minHeight: insets.top + COVER_HEIGHT, paddingTop: insets.top + MIN_UNSHADED_HEIGHT }}
    >
      <AppText variant="label" color="onImageAccent" maxFontSizeMultiplier={1.4}>
        {overline}
      </AppText>
      <View style={styles.titleRow}>
        <AppText variant="title" role="heading" color="onImage" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </AppText>
        {badge}
      </View>
    </CoverImage>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  title: { flexGrow: 1, maxWidth: "100%", fontSize: 28, lineHeight: 34 },
});

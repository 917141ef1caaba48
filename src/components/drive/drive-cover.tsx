import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import openRoadImage from "@/assets/images/open-road.jpg";
import { SCRIM_COLORS } from "@/constants/colors";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import { MediaImage } from "../layout/media-image";

interface Props extends Pick<ViewProps, "children" | "style"> {
  title: string;
  label?: string;
  /** Defaults to the road illustration. */
  imageUrl?: string | null;
}

/** Unlike CoverImage's, this scrim grows with its text, which can fill most of the image and is read at a glance. */
export function DriveCover({ title, label, imageUrl, children, style }: Props): ReactNode {
  const { transparent, top, bottom } = SCRIM_COLORS;
  return (
    <View style={[styles.cover, style]}>
      <MediaImage url={imageUrl ?? openRoadImage} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={[transparent, top]} style={styles.fade} />
      <LinearGradient colors={[top, bottom]} style={styles.text}>
        {label !== undefined && (
          <AppText variant="label" color="onImageAccent" maxFontSizeMultiplier={1.4} numberOfLines={1}>
            {label}
          </AppText>
        )}
        <AppText variant="title" role="heading" color="onImage" maxFontSizeMultiplier={1.4} numberOfLines={3}>
          {title}
        </AppText>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: "flex-end", paddingTop: SPACING.xl, borderRadius: BORDER_RADIUS, overflow: "hidden" },
  fade: { height: 60 },
  text: { gap: 2, padding: SPACING.lg, paddingTop: 0 },
});

import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SCRIM_COLORS } from "@/constants/colors";
import { MediaImage } from "./media-image";

const GRADIENT_COLORS = [SCRIM_COLORS.transparent, SCRIM_COLORS.top, SCRIM_COLORS.bottom] as const;
const GRADIENT_LOCATIONS = [0.35, 0.7, 1] as const;

interface Props extends ViewProps {
  url: string | number;
}

/** An image with its children at the bottom, over a gradient that keeps `onImage` text legible on any photograph. */
export function CoverImage({ url, style, children, ...viewProps }: Props): ReactNode {
  return (
    <View {...viewProps} style={[styles.cover, style]}>
      <MediaImage url={url} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={GRADIENT_COLORS} locations={GRADIENT_LOCATIONS} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: "flex-end", overflow: "hidden" },
});

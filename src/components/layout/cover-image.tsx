import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { MediaImage } from "./media-image";

export const SCRIM_COLORS = ["rgba(6, 24, 29, 0)", "rgba(6, 24, 29, 0.55)", "rgba(6, 24, 29, 0.88)"] as const;
const SCRIM_LOCATIONS = [0.35, 0.7, 1] as const;

interface Props extends ViewProps {
  url: string | number;
}

/** An image with its children at the bottom, over a gradient that keeps `onImage` text legible on any photograph. */
export function CoverImage({ url, style, children, ...viewProps }: Props): ReactNode {
  return (
    <View {...viewProps} style={[styles.cover, style]}>
      <MediaImage url={url} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: "flex-end", overflow: "hidden" },
});

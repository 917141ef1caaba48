import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SCRIM_COLORS, SCRIM_FADE_COLORS } from "@/constants/colors";
import { SPACING } from "@/constants/layout";

const FADE_HEIGHT = 64;

/** Darkens an image behind `children` and grows with them, so `onImage` text is legible on any photograph. */
export function TextScrim({ children, style }: Pick<ViewProps, "children" | "style">): ReactNode {
  return (
    <View style={styles.container}>
      <LinearGradient colors={SCRIM_FADE_COLORS} style={[styles.gradient, styles.fade]} />
      <View style={[styles.container, styles.content, style]}>
        <LinearGradient
          colors={[SCRIM_COLORS.top, SCRIM_COLORS.bottom]}
          style={[styles.gradient, StyleSheet.absoluteFill]}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "box-none" },
  gradient: { pointerEvents: "none" },
  fade: { height: FADE_HEIGHT },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});

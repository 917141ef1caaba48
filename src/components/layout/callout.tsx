import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";

/** A tinted panel for a prompt or a note. */
export function Callout({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  return <View {...viewProps} style={[styles.callout, { backgroundColor: colors.secondaryContainer }, style]} />;
}

const styles = StyleSheet.create({
  callout: { gap: SPACING.md, padding: SPACING.md, borderRadius: BORDER_RADIUS },
});

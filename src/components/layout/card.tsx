import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { BORDER_RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return <View {...viewProps} style={[styles.card, colorStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: BORDER_RADIUS, borderWidth: 1, overflow: "hidden" },
});

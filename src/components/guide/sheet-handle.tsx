import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";

/** Decorative: each swipe that it suggests also has a button. */
export function SheetHandle(): ReactNode {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />;
}

const styles = StyleSheet.create({
  handle: { alignSelf: "center", width: 36, height: 4, marginVertical: SPACING.sm, borderRadius: 2 },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/app/useColors";

export const SHEET_HANDLE_HEIGHT = 20;

/** Decorative: screen readers expand the sheet with its list button. */
export function SheetHandle(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.outlineVariant }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  indicator: { width: 36, height: 4, borderRadius: 2 },
});

import type { ReactNode } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";

/** The padded, scrolling body of a screen whose content is not a long list. */
export function ScrollContent({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
});

import type { ComponentRef, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, type ViewProps } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";

interface Props extends Pick<ViewProps, "children" | "style"> {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/** A group of chips on one scrolling line. It includes the screen's padding. */
export function ChipRow({ children, style, ref }: Props): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: "center", gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});

import { Children, useRef, type ComponentRef, type ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";

interface Props extends Pick<ViewProps, "children" | "style"> {
  /** The child that is scrolled into view when it is laid out. */
  selectedIndex?: number;
}

/** A group of chips on one scrolling line. It includes the screen's padding. */
export function ChipRow({ children, style, selectedIndex }: Props): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: Math.max(0, layout.x + (layout.width - windowWidth) / 2), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.chips}
    >
      {Children.map(children, (child, index) =>
        child ? <View onLayout={index === selectedIndex ? centerChip : undefined}>{child}</View> : null,
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: "center", gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});

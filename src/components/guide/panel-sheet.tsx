import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Directions, GestureDetector, useFlingGesture } from "react-native-gesture-handler";
import { FLOATING_SHADOW, SCREEN_PADDING, SHEET_RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { SheetHandle } from "./sheet-handle";

/** On a small screen or with large text, the sheet scrolls rather than cover more of the map. */
const MIN_VISIBLE_MAP_HEIGHT = 140;

interface Props {
  /** Hides the sheet from screen readers. */
  isCovered: boolean;
  onSwipeUp: () => void;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** A sheet at the bottom of the map that is as tall as its content. */
export function PanelSheet({ isCovered, onSwipeUp, onHeightChange, children }: Props): ReactNode {
  const colors = useColors();
  const swipeGesture = useFlingGesture({ direction: Directions.UP, runOnJS: true, onActivate: onSwipeUp });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        testID="guide-panel"
        aria-hidden={isCovered}
        style={[styles.sheet, { backgroundColor: colors.surface }]}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      >
        <SheetHandle />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    marginTop: MIN_VISIBLE_MAP_HEIGHT,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
});

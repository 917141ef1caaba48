import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { clampNumber } from "@/utils/clamp-number";

export const MAX_MARKER_FONT_SCALE = 1.4;

interface Props {
  marker?: ReactNode;
  /** Continues the line down to the next row. */
  hasLine: boolean;
  children: ReactNode;
}

/** Puts `marker` in a gutter beside its children, or above them in a narrow layout. */
export function TimelineRow({ marker, hasLine, children }: Props): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const gutterWidth = MIN_TOUCH_SIZE * clampNumber(fontScale, 1, MAX_MARKER_FONT_SCALE);
  if (isNarrow) {
    return (
      <View>
        <View style={styles.row}>{marker}</View>
        {children}
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={[styles.gutter, { minWidth: gutterWidth }]}>
        {marker}
        {hasLine && <View style={[styles.line, { backgroundColor: colors.outline }]} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  gutter: { alignItems: "center" },
  line: { flex: 1, width: 2, opacity: 0.4 },
  content: { flex: 1 },
});

import { LinearGradient } from "expo-linear-gradient";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Area } from "@/api/types";
import { isNavigatingAtom } from "@/atoms/walking-atoms";
import type { FacilityKind } from "@/constants/facilities";
import { BORDER_RADIUS, FLOATING_SHADOW, SCREEN_PADDING, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { AppText } from "../layout/app-text";
import { BackButton } from "../layout/back-button";
import { AutoPlaySwitch } from "./auto-play-switch";
import { FacilityFilter } from "./facility-filter";

/** In a narrower window, a second line would break a long word of the title, so the title is truncated. */
const MIN_WIDTH_FOR_TWO_LINES = 350;

interface Props {
  area: Area;
  filter: FacilityKind | null;
  onFilterChange: (filter: FacilityKind | null) => void;
  onHeightChange: (height: number) => void;
  /** Under the title. */
  banner: ReactNode;
}

/** The controls that float over the top of the map. */
export function GuideHeader({ area, filter, onFilterChange, onHeightChange, banner }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const titleLineCount = useIsNarrowLayout(MIN_WIDTH_FOR_TWO_LINES) ? 1 : 2;
  const isNavigating = useAtomValue(isNavigatingAtom);

  return (
    <View
      style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {/* Keeps the status bar legible on any map. */}
      <LinearGradient
        colors={[`${colors.background}cc`, `${colors.background}00`]}
        style={[styles.scrim, { height: insets.top * 2 }]}
      />
      <View style={styles.rows}>
        <View style={styles.titleRow}>
          <BackButton variant="floating" />
          <View style={[styles.titleCard, { backgroundColor: colors.surface }]}>
            <AppText
              variant="row"
              role="heading"
              numberOfLines={titleLineCount}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {area.name}
            </AppText>
            <AutoPlaySwitch />
          </View>
        </View>
        {banner}
      </View>
      {(!isNavigating || filter !== null) && (
        <FacilityFilter facilities={area.facilities} filter={filter} onFilterChange={onFilterChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingBottom: SPACING.xs, pointerEvents: "box-none" },
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  rows: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, pointerEvents: "box-none" },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  titleCard: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: BORDER_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  title: { flex: 1, minWidth: 0 },
});

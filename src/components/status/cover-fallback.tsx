import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { COVER_HEIGHT } from "../layout/cover-heading";
import { Screen } from "../layout/screen";
import { ScreenHeader } from "../layout/screen-header";
import { Skeleton } from "../skeletons/skeleton";
import { SkeletonBlock } from "../skeletons/skeleton-block";
import { SkeletonRows } from "../skeletons/skeleton-rows";
import { ScreenFallback } from "./screen-fallback";

interface Props {
  query: UseQueryResult;
}

/** The loading and error states of a screen that shows a `CoverList`. */
export function CoverFallback({ query }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  if (query.error) return <ScreenFallback query={query} />;

  return (
    <Screen isFullBleed>
      <View style={[styles.header, { top: insets.top }]}>
        <ScreenHeader />
      </View>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={insets.top + COVER_HEIGHT} borderRadius={0} />
        <View style={styles.sections}>
          <SkeletonRows rowCount={2} />
          <SkeletonBlock width="40%" height={20} />
          <SkeletonRows rowCount={3} />
        </View>
      </Skeleton>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { position: "absolute", zIndex: 1, left: SPACING.md, marginTop: SPACING.xs },
  skeleton: { flex: 1, gap: SPACING.lg, overflow: "hidden" },
  sections: { gap: SPACING.lg, paddingHorizontal: SCREEN_PADDING },
});

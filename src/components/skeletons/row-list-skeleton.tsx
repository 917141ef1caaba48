import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { Skeleton } from "./skeleton";
import { SkeletonBlock } from "./skeleton-block";
import { SkeletonRows } from "./skeleton-rows";

interface Props {
  rowCount?: number;
  /** Adds a block of this height above the rows. */
  headerHeight?: number;
  /** Reserves the place of a `SectionHeader`. */
  hasTitle?: boolean;
}

export function RowListSkeleton({ rowCount = 5, headerHeight, hasTitle = false }: Props): ReactNode {
  return (
    <Skeleton>
      {headerHeight !== undefined && <SkeletonBlock height={headerHeight} />}
      {hasTitle && (
        <View style={styles.title}>
          <SkeletonBlock width="40%" height={20} />
        </View>
      )}
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.lg },
});

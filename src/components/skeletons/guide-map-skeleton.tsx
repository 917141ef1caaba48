import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { Skeleton } from "./skeleton";
import { SkeletonBlock } from "./skeleton-block";

export function GuideMapSkeleton(): ReactNode {
  const colors = useColors();
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.row}>
        <SkeletonBlock width={48} height={36} />
        <SkeletonBlock width={92} height={36} />
        <SkeletonBlock width={92} height={36} />
      </View>
      <View style={[styles.map, { backgroundColor: colors.surfaceVariant }]} />
      <View style={styles.row}>
        <SkeletonBlock width={52} height={52} />
        <View style={styles.text}>
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock width="70%" height={16} />
        </View>
      </View>
      <SkeletonBlock height={MIN_TOUCH_SIZE} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  map: { flex: 1, borderRadius: BORDER_RADIUS },
  text: { flex: 1, gap: SPACING.sm },
});

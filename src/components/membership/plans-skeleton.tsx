import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { Card } from "../layout/card";
import { Skeleton } from "../skeletons/skeleton";
import { SkeletonBlock } from "../skeletons/skeleton-block";

const PLAN_COUNT = 3;

export function PlansSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: PLAN_COUNT }, (_, index) => (
        <Card key={index} style={styles.plan}>
          <SkeletonBlock width={22} height={22} borderRadius={11} />
          <View style={styles.text}>
            <SkeletonBlock width="45%" height={14} />
            <SkeletonBlock width="80%" height={12} />
          </View>
          <SkeletonBlock width={56} height={18} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  plan: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1, gap: SPACING.sm },
});

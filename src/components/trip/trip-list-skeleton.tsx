import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { Card } from "../layout/card";
import { Skeleton } from "../skeletons/skeleton";
import { SkeletonBlock } from "../skeletons/skeleton-block";

const CARD_COUNT = 2;

export function TripListSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.list}>
      <SkeletonBlock height={20} width="35%" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock height={190} borderRadius={0} />
          <View style={styles.footer}>
            <SkeletonBlock height={12} width="20%" />
            <SkeletonBlock height={12} width="40%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.lg },
  footer: { flexDirection: "row", justifyContent: "space-between", padding: SPACING.lg },
});

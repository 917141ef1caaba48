import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { Card } from "../layout/card";
import { Skeleton } from "../skeletons/skeleton";
import { SkeletonBlock } from "../skeletons/skeleton-block";
import { AREA_CARD_HEIGHT } from "./area-card";

interface Props {
  cardCount: number;
  /** Blocks above the cards. */
  children?: ReactNode;
}

export function AreaListSkeleton({ cardCount, children }: Props): ReactNode {
  return (
    <Skeleton>
      {children}
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex} style={styles.card}>
          <SkeletonBlock width="27%" height={AREA_CARD_HEIGHT} borderRadius={0} />
          <View style={styles.text}>
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="85%" height={12} />
            <SkeletonBlock width="45%" height={20} borderRadius={6} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, gap: SPACING.sm, padding: SPACING.md },
});

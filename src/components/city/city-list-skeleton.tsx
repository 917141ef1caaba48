import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Skeleton } from "../skeletons/skeleton";
import { SkeletonBlock } from "../skeletons/skeleton-block";
import { CITY_CARD_HEIGHT } from "./city-card";

interface Props {
  cardCount: number;
  cardWidth: number;
}

export function CityListSkeleton({ cardCount, cardWidth }: Props): ReactNode {
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <SkeletonBlock key={cardIndex} width={cardWidth} height={CITY_CARD_HEIGHT} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
});

import type { UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isLocationAvailableAtom } from "@/atoms/location-atoms";
import { SPACING } from "@/constants/layout";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import type { HomeAreas } from "@/services/home/home-areas";
import { AreaCard } from "../area/area-card";
import { AreaListSkeleton } from "../area/area-list-skeleton";
import { SectionHeader } from "../layout/section-header";
import { SkeletonBlock } from "../skeletons/skeleton-block";
import { EmptyState } from "../status/empty-state";
import { QueryContent } from "../status/query-content";
import { FEATURED_CARD_HEIGHT, FeaturedAreaCard } from "./featured-area-card";

interface Props {
  query: UseQueryResult<HomeAreas>;
}

export function HomeAreaSection({ query }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLocationAvailable = useAtomValue(isLocationAvailableAtom);
  const isSortedByDistance = query.data ? query.data.position !== null : isLocationAvailable;
  const seeAllAction = {
    label: t("common.seeAll"),
    "aria-label": t("home.seeAllAreas"),
    onPress: () => navigation.navigate("AreaList"),
  };

  function renderAreas({ areas, position, currentAreaId }: HomeAreas): ReactNode {
    const [featuredArea, ...otherAreas] = areas;
    if (!featuredArea) {
      return <EmptyState icon="map-search-outline" title={t("area.emptyTitle")} message={t("area.emptyMessage")} />;
    }
    return (
      <View style={styles.cards}>
        <FeaturedAreaCard
          area={featuredArea}
          userPosition={position}
          isUserInArea={featuredArea.id === currentAreaId}
        />
        {otherAreas.map((area) => (
          <AreaCard key={area.id} area={area} userPosition={position} />
        ))}
      </View>
    );
  }

  return (
    <View>
      <SectionHeader
        title={t(isSortedByDistance ? "home.nearMe" : "home.popular")}
        action={query.data?.areas.length ? seeAllAction : undefined}
      />
      <QueryContent
        query={query}
        skeleton={
          <AreaListSkeleton cardCount={2}>
            <SkeletonBlock height={FEATURED_CARD_HEIGHT} />
          </AreaListSkeleton>
        }
      >
        {renderAreas}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});

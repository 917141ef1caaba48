import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useCityList } from "@/hooks/city/useCityList";
import { CityCard } from "../city/city-card";
import { CityListSkeleton } from "../city/city-list-skeleton";
import { SectionHeader } from "../layout/section-header";

const CARD_WIDTH = 148;
const MAX_CITY_COUNT = 8;

export function CityCarousel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: cities = [], isPending } = useCityList();
  if (!isPending && cities.length === 0) return null;

  return (
    <View>
      <SectionHeader
        title={t("city.listTitle")}
        action={{
          label: t("common.seeAll"),
          "aria-label": t("home.seeAllCities"),
          onPress: () => navigation.navigate("CityList"),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {isPending && <CityListSkeleton cardCount={3} cardWidth={CARD_WIDTH} />}
        {cities.slice(0, MAX_CITY_COUNT).map((city) => (
          <CityCard key={city.id} city={city} width={CARD_WIDTH} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_PADDING },
  cards: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { CityCard } from "@/components/city/city-card";
import { CityListSkeleton } from "@/components/city/city-list-skeleton";
import { PagedList } from "@/components/layout/paged-list";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { EmptyState } from "@/components/status/empty-state";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import type { ScreenProps } from "@/constants/routes";
import { useCityList } from "@/hooks/city/useCityList";

export function CityListScreen({ navigation }: ScreenProps<"CityList">): ReactNode {
  const { t } = useTranslation();
  const citiesQuery = useCityList();
  const contentWidth = useSafeAreaFrame().width - 2 * SCREEN_PADDING;
  const cardWidth = Math.floor((contentWidth - SPACING.md) / 2);

  return (
    <Screen header={<ScreenHeader title={t("city.listTitle")} />}>
      <PagedList
        query={citiesQuery}
        columnCount={2}
        renderItem={(city) => <CityCard city={city} width={cardWidth} />}
        skeleton={<CityListSkeleton cardCount={8} cardWidth={cardWidth} />}
        emptyState={
          <EmptyState
            icon="city-variant-outline"
            title={t("city.emptyListTitle")}
            message={t("area.emptyMessage")}
            action={{ label: t("city.browseAreas"), onPress: () => navigation.navigate("AreaList") }}
          />
        }
      />
    </Screen>
  );
}

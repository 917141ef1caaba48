import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { AreaSummary } from "@/api/types";
import { AreaCard } from "@/components/area/area-card";
import { AreaListSkeleton } from "@/components/area/area-list-skeleton";
import { AreaTypeFilter } from "@/components/area/area-type-filter";
import { PagedList } from "@/components/layout/paged-list";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { EmptyState } from "@/components/status/empty-state";
import type { ScreenProps } from "@/constants/routes";
import { useAreaList } from "@/hooks/area/useAreaList";
import { useSortPosition } from "@/hooks/area/useSortPosition";

export function AreaListScreen({ route }: ScreenProps<"AreaList">): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<AreaSummary["type"]>();
  const cityId = route.params?.cityId;
  const { position, isLocating } = useSortPosition();
  const areasQuery = useAreaList({ position, cityId, type }, !isLocating);
  const catalogTitle = t(position || isLocating ? "home.nearMe" : "home.popular");

  return (
    <Screen header={<ScreenHeader title={cityId === undefined ? catalogTitle : t("city.areas")} />}>
      <AreaTypeFilter selectedType={type} onSelect={setType} />
      <PagedList
        key={type}
        query={areasQuery}
        renderItem={(area) => <AreaCard area={area} userPosition={position} />}
        skeleton={<AreaListSkeleton cardCount={6} />}
        emptyState={
          <EmptyState
            icon="map-search-outline"
            title={t("area.emptyTitle")}
            message={t(type ? "area.emptyFilterMessage" : "area.emptyMessage")}
            action={type && { label: t("area.showAll"), onPress: () => setType(undefined) }}
          />
        }
      />
    </Screen>
  );
}

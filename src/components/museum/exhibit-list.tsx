import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area } from "@/api/types";
import { groupByHall } from "@/domain/museum/halls";
import { useAutoPlay } from "@/hooks/visit/useAutoPlay";
import { AreaOfflineBanner } from "../area/area-offline-banner";
import { GroupedSectionList } from "../layout/grouped-section-list";
import { ForegroundOnlyBanner } from "../location/foreground-only-banner";
import { AutoPlayCard } from "./auto-play-card";
import { ExhibitRow } from "./exhibit-row";
import { TourProgress } from "./tour-progress";

interface Props {
  area: Area;
}

export function ExhibitList({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const halls = groupByHall(area.spots);
  const unnamedHallTitle = t(halls.length > 1 ? "museum.otherExhibits" : "area.exhibits");

  useAutoPlay(area, null);

  return (
    <GroupedSectionList
      header={
        <>
          <AreaOfflineBanner areaId={area.id} />
          <TourProgress area={area} />
          <AutoPlayCard area={area} />
          <ForegroundOnlyBanner />
        </>
      }
      sections={halls.map(({ name, exhibits }) => ({ title: name ?? unnamedHallTitle, data: exhibits }))}
      renderRow={(exhibit) => <ExhibitRow area={area} exhibit={exhibit} />}
    />
  );
}

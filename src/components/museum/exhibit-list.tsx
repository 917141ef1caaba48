import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area, Route } from "@/api/types";
import { splitSpotsByRoute } from "@/domain/map/spot-numbers";
import { groupByHall } from "@/domain/museum/halls";
import { useAutoPlay } from "@/hooks/visit/useAutoPlay";
import { useInterruptedSpot } from "@/hooks/visit/useInterruptedSpot";
import { AreaOfflineBanner } from "../area/area-offline-banner";
import { InterruptedSpotBanner } from "../guide/interrupted-spot-banner";
import { GroupedSectionList } from "../layout/grouped-section-list";
import { ForegroundOnlyBanner } from "../location/foreground-only-banner";
import { AutoPlayCard } from "./auto-play-card";
import { ExhibitRow } from "./exhibit-row";
import { TourProgress } from "./tour-progress";

interface Props {
  area: Area;
  route: Route | undefined;
}

export function ExhibitList({ area, route }: Props): ReactNode {
  const { t } = useTranslation();
  const interruptedSpot = useInterruptedSpot(area);
  const { routeSpots, otherSpots } = splitSpotsByRoute(area.spots, route);
  const halls = groupByHall(routeSpots);
  const unnamedHallTitle = t(halls.length > 1 ? "museum.otherExhibits" : "area.exhibits");

  const hallSections = halls.map(({ name, exhibits }) => ({ title: name ?? unnamedHallTitle, data: exhibits }));
  const offRouteSections = otherSpots.length > 0 ? [{ title: t("route.offRoute"), data: otherSpots }] : [];
  useAutoPlay(area, route?.id ?? null);

  return (
    <GroupedSectionList
      header={
        <>
          <AreaOfflineBanner areaId={area.id} />
          <TourProgress area={area} exhibits={halls.flatMap((hall) => hall.exhibits)} routeName={route?.name} />
          {interruptedSpot && <InterruptedSpotBanner area={area} spot={interruptedSpot} />}
          <AutoPlayCard area={area} />
          <ForegroundOnlyBanner />
        </>
      }
      sections={[...hallSections, ...offRouteSections]}
      renderRow={(exhibit) => <ExhibitRow area={area} exhibit={exhibit} />}
    />
  );
}

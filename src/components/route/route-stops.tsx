import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area, Route } from "@/api/types";
import { splitSpotsByRoute } from "@/domain/map/spot-numbers";
import { AreaOfflineBanner } from "../area/area-offline-banner";
import { SpotRow } from "../area/spot-row";
import { GroupedSectionList } from "../layout/grouped-section-list";
import { LockedStopsBanner } from "./locked-stops-banner";
import { RouteSummary } from "./route-summary";

interface Props {
  area: Area;
  route: Route;
}

export function RouteStops({ area, route }: Props): ReactNode {
  const { t } = useTranslation();
  const { routeSpots: stops, otherSpots } = splitSpotsByRoute(area.spots, route);
  const sections = [
    { title: t("route.stopsTitle"), data: stops },
    { title: t("route.offRoute"), data: otherSpots },
  ];

  return (
    <GroupedSectionList
      header={
        <>
          <AreaOfflineBanner areaId={area.id} />
          <RouteSummary area={area} route={route} stops={stops} />
          <LockedStopsBanner area={area} stops={stops} />
        </>
      }
      sections={sections.filter((section) => section.data.length > 0)}
      renderRow={(spot, index) => (
        <SpotRow
          area={area}
          spot={spot}
          caption={route.spotIds.includes(spot.id) ? t("area.spotNumber", { number: index + 1 }) : null}
        />
      )}
    />
  );
}

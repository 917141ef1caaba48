import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area, Route } from "@/api/types";
import type { GuideMapState } from "@/hooks/guide/useGuideMap";
import { FacilityRow } from "./facility-row";
import type { GuideListItem } from "./guide-list-items";
import { GuideSpotRow } from "./guide-spot-row";
import { ListHeading } from "./list-heading";
import { RouteOptionRow } from "./route-option-row";
import { SpotListHeading } from "./spot-list-heading";

interface Props {
  item: GuideListItem;
  area: Area;
  activeRoute: Route | undefined;
  state: GuideMapState;
  onRouteSelect: (routeId: string | undefined) => void;
}

export function GuideListRow({ item, area, activeRoute, state, onRouteSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { selectPlace, startNavigation } = state;

  switch (item.type) {
    case "heading":
      return item.section === "spots" ? (
        <SpotListHeading area={area} />
      ) : (
        <ListHeading title={t(`guide.sections.${item.section}`)} />
      );
    case "spot":
      return <GuideSpotRow area={area} spot={item.spot} onPress={() => selectPlace(item.spot.id)} />;
    case "facility":
      return (
        <FacilityRow
          facility={item.facility}
          onPress={() => selectPlace(item.facility.id)}
          onNavigate={() => startNavigation([item.facility])}
        />
      );
    case "route":
      return (
        <RouteOptionRow
          route={item.route}
          isSelected={item.route?.id === activeRoute?.id}
          onPress={() => onRouteSelect(item.route?.id)}
        />
      );
  }
}

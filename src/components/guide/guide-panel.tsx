import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import type { Area, Route } from "@/api/types";
import { isNavigatingAtom } from "@/atoms/walking-atoms";
import type { GuideMapState } from "@/hooks/guide/useGuideMap";
import type { GuideSpot } from "@/hooks/guide/useGuideSpots";
import { NavigationPanel } from "../walking/navigation-panel";
import { FacilityPanel } from "./facility-panel";
import { SpotPanel } from "./spot-panel";
import { StatusPanel } from "./status-panel";

interface Props {
  area: Area;
  route: Route | undefined;
  spots: GuideSpot[];
  state: GuideMapState;
}

/** The top of the sheet: the selected pin, else the directions, else the auto-play status. */
export function GuidePanel({ area, route, spots, state }: Props): ReactNode {
  const { selectedId, clearSelection, startNavigation, endNavigation } = state;
  const isNavigating = useAtomValue(isNavigatingAtom);
  const spot = spots.find(({ id }) => id === selectedId);
  const facility = area.facilities.find(({ id }) => id === selectedId);

  if (spot) {
    return (
      <SpotPanel
        area={area}
        route={route}
        spot={spot}
        onNavigate={() => startNavigation([spot])}
        onClose={clearSelection}
      />
    );
  }
  if (facility) {
    return (
      <FacilityPanel facility={facility} onNavigate={() => startNavigation([facility])} onClose={clearSelection} />
    );
  }
  if (isNavigating) return <NavigationPanel area={area} onEnd={endNavigation} />;
  return <StatusPanel area={area} state={state} />;
}

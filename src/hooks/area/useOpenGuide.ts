import type { AreaSummary } from "@/api/types";
import { locationPermissionsAtom } from "@/atoms/location-atoms";
import { resumableVisitAtom } from "@/atoms/visit-atoms";
import { useAppNavigation } from "../app/useAppNavigation";
import { useRunAction } from "../app/useRunAction";
import { useServices } from "../app/useServices";

/**
 * Opens the screen on which a visit runs: a museum's Exhibit List, or any other area's Guide Map.
 * The map keeps the route of a visit in progress, and asks for location permission if the user has not answered yet.
 */
export function useOpenGuide(): (area: Pick<AreaSummary, "id" | "type">, routeId?: string) => void {
  const navigation = useAppNavigation();
  const { location, store } = useServices();
  const runAction = useRunAction();

  return ({ id, type }, routeId) => {
    if (type === "museum") {
      navigation.navigate("ExhibitList", { areaId: id, routeId });
      return;
    }
    const visit = store.get(resumableVisitAtom);
    const visitRouteId = visit?.areaId === id ? visit.routeId : null;
    navigation.navigate("GuideMap", { areaId: id, routeId: routeId ?? visitRouteId ?? undefined });
    if (store.get(locationPermissionsAtom).foreground === "undetermined") runAction(location.resolveLocationIssue());
  };
}

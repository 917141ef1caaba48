import type { AreaSummary } from "@/api/types";
import { useAppNavigation } from "../app/useAppNavigation";

/** Opens the screen on which a visit runs: a museum's Exhibit List, or the Guide Map for any other area or a route. */
export function useOpenGuide(): (area: Pick<AreaSummary, "id" | "type">, routeId?: string) => void {
  const navigation = useAppNavigation();
  return ({ id, type }, routeId) => {
    if (type === "museum" && routeId === undefined) navigation.navigate("ExhibitList", { areaId: id });
    else navigation.navigate("GuideMap", { areaId: id, routeId });
  };
}

import { listAreaIds, type TripStop } from "./trip";

/** For each leg, the areas along it that are neither a stop of the route nor along an earlier leg. */
export function listSceneryByLeg<Area extends { id: string }>(
  routeStops: TripStop[],
  legs: ({ areas: Area[] } | undefined)[],
): Area[][] {
  const seenAreaIds = new Set(listAreaIds(routeStops));
  const sceneryByLeg: Area[][] = [];
  for (const leg of legs) {
    const newAreas = (leg?.areas ?? []).filter((area) => !seenAreaIds.has(area.id));
    for (const area of newAreas) seenAreaIds.add(area.id);
    sceneryByLeg.push(newAreas);
  }
  return sceneryByLeg;
}

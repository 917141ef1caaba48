import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import type { AreaSummary } from "@/api/types";
import { QUERY_KEYS } from "@/constants/query-keys";
import type { LegWithAreas } from "@/db/leg-repository";
import { listLegEndpoints } from "@/domain/trip/legs";
import { listSceneryByLeg } from "@/domain/trip/scenery";
import { getEarliestArrivals, type Arrival } from "@/domain/trip/schedule";
import { getDayStops, type Trip, type TripStop } from "@/domain/trip/trip";
import { useServices } from "../app/useServices";
import { useSettings } from "../settings/useSettings";

export type LegQuery = UseQueryResult<LegWithAreas>;

export interface DayEntry {
  stop: TripStop;
  earliestArrival: Arrival | null;
  /** The drive to the next stop. Undefined for the last stop. */
  legQuery: LegQuery | undefined;
  scenery: AreaSummary[];
}

export interface DayPlan {
  dayIndex: number;
  stops: TripStop[];
  legs: (LegWithAreas | undefined)[];
  entries: DayEntry[];
}

/** Loads the legs of one day only, with one query for each leg. */
export function useDayPlan(trip: Trip, dayIndex: number): DayPlan {
  const services = useServices();
  const { language } = useSettings();
  const stops = getDayStops(trip, dayIndex);
  const endpoints = listLegEndpoints(stops);
  // A day can repeat a leg, and useQueries requires distinct keys.
  const distinctEndpoints = [...new Map(endpoints.map((item) => [item.key, item])).values()];
  const distinctQueries = useQueries({
    queries: distinctEndpoints.map((item) => ({
      queryKey: QUERY_KEYS.leg(item.key, language),
      queryFn: () => services.legs.getLeg(item, language),
    })),
  });

  const legQueries = endpoints.map(
    ({ key }) => distinctQueries[distinctEndpoints.findIndex((item) => item.key === key)],
  );
  const legs = legQueries.map((query) => query?.data);
  const earliestArrivals = getEarliestArrivals(stops, legs);
  const sceneryByLeg = listSceneryByLeg(stops, legs);
  const entries = stops.map((stop, index) => ({
    stop,
    earliestArrival: earliestArrivals[index] ?? null,
    legQuery: legQueries[index],
    scenery: sceneryByLeg[index] ?? [],
  }));
  return { dayIndex, stops, legs, entries };
}

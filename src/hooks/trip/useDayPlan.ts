import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import type { AreaSummary } from "@/api/types";
import { QUERY_KEYS } from "@/constants/query-keys";
import type { LegWithAreas } from "@/db/leg-repository";
import { getDayRouteStops, getDrivenRoute, listLegEndpoints, type DayRoute } from "@/domain/trip/legs";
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
  entries: DayEntry[];
  /** The last stop of an earlier day, and the drive from it to this day's first. */
  origin: DayEntry | undefined;
  route: DayRoute;
}

/** Loads the legs of one day only, with one query for each leg. */
export function useDayPlan(trip: Trip, dayIndex: number): DayPlan {
  const services = useServices();
  const { language } = useSettings();
  const routeStops = getDayRouteStops(trip, dayIndex);
  const endpoints = listLegEndpoints(routeStops);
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
  const earliestArrivals = getEarliestArrivals(routeStops, legs);
  const sceneryByLeg = listSceneryByLeg(routeStops, legs);
  const routeEntries = routeStops.map((stop, index) => ({
    stop,
    earliestArrival: earliestArrivals[index] ?? null,
    legQuery: legQueries[index],
    scenery: sceneryByLeg[index] ?? [],
  }));
  return {
    dayIndex,
    stops: getDayStops(trip, dayIndex),
    entries: routeEntries.filter(({ stop }) => stop.dayIndex === dayIndex),
    origin: routeEntries.find(({ stop }) => stop.dayIndex < dayIndex),
    route: getDrivenRoute({ stops: routeStops, legs }),
  };
}

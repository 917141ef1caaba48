import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getDistanceM } from "@/domain/geo/distance";
import { listAreaIds, type Trip, type TripStop } from "@/domain/trip/trip";
import { useAreaList } from "@/hooks/area/useAreaList";
import type { SearchResult } from "../search/search-result";
import { SearchResultGroup } from "../search/search-result-group";
import { SearchSuggestions } from "../search/search-suggestions";
import { RowListSkeleton } from "../skeletons/row-list-skeleton";

const SUGGESTION_COUNT = 5;
const MAX_SUGGESTION_DISTANCE_M = 200_000;

interface Props {
  trip: Trip;
  previousStop: TripStop;
  onSelect: (result: SearchResult) => void;
}

/** Areas near `previousStop` that are not in the trip yet. With none, the general suggestions. */
export function NearbySuggestions({ trip, previousStop, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: areas = [], isPending } = useAreaList({ position: { lat: previousStop.lat, lng: previousStop.lng } });
  const plannedAreaIds = listAreaIds(trip.stops);
  const results = areas
    .filter((area) => !plannedAreaIds.includes(area.id))
    .filter((area) => getDistanceM(previousStop, area.center) <= MAX_SUGGESTION_DISTANCE_M)
    .slice(0, SUGGESTION_COUNT)
    .map((area): SearchResult => ({ kind: "area", area }));

  if (isPending) return <RowListSkeleton rowCount={2} />;
  if (results.length === 0) return <SearchSuggestions onSelect={onSelect} />;
  return (
    <SearchResultGroup title={t("nearby.title", { name: previousStop.name })} results={results} onSelect={onSelect} />
  );
}

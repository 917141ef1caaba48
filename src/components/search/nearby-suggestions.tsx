import type { ReactNode } from "react";
import { getDistanceM } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import { useAreaList } from "@/hooks/area/useAreaList";
import { RowListSkeleton } from "../skeletons/row-list-skeleton";
import type { SearchResult } from "./search-result";
import { SearchResultGroup } from "./search-result-group";
import { SearchSuggestions } from "./search-suggestions";

const SUGGESTION_COUNT = 5;
const MAX_SUGGESTION_DISTANCE_M = 200_000;

interface Props {
  title: string;
  position: Position;
  excludedAreaIds?: string[];
  onSelect: (result: SearchResult) => void;
}

/** Areas near `position`. With none, the general suggestions. */
export function NearbySuggestions({ title, position, excludedAreaIds = [], onSelect }: Props): ReactNode {
  const { data: areas = [], isPending } = useAreaList({ position: { lat: position.lat, lng: position.lng } });
  const results = areas
    .filter((area) => !excludedAreaIds.includes(area.id))
    .filter((area) => getDistanceM(position, area.center) <= MAX_SUGGESTION_DISTANCE_M)
    .slice(0, SUGGESTION_COUNT)
    .map((area): SearchResult => ({ kind: "area", area }));

  if (isPending) return <RowListSkeleton rowCount={2} hasTitle />;
  if (results.length === 0) return <SearchSuggestions onSelect={onSelect} />;
  return <SearchResultGroup title={title} results={results} onSelect={onSelect} />;
}

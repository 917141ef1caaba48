import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { isLocationAvailableAtom } from "@/atoms/location-atoms";
import { QUERY_KEYS } from "@/constants/query-keys";
import type { Position } from "@/domain/geo/position";
import { useServices } from "../app/useServices";

const POSITION_STALE_TIME_MS = 60_000;

/** One position, without keeping GPS on. The data is null when location is unavailable. */
export function useCurrentPosition(): UseQueryResult<Position | null> {
  const { location } = useServices();
  const isLocationAvailable = useAtomValue(isLocationAvailableAtom);
  return useQuery({
    queryKey: QUERY_KEYS.currentPosition(isLocationAvailable),
    queryFn: location.getCurrentPosition,
    staleTime: POSITION_STALE_TIME_MS,
  });
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { fetchNearbyPlaces, type NearbyPlace } from "@/api/nearby";
import { QUERY_KEYS } from "@/constants/query-keys";
import type { NearbyKind } from "@/constants/stop-kinds";
import type { Position } from "@/domain/geo/position";
import { useServices } from "../app/useServices";
import { useSettings } from "../settings/useSettings";

const PLACE_LIMIT = 50;

export function useNearbyPlaces({ lat, lng }: Position, kind: NearbyKind): UseQueryResult<NearbyPlace[]> {
  const { api } = useServices();
  const { language } = useSettings();
  return useQuery({
    queryKey: QUERY_KEYS.nearbyPlaces({ lat, lng, kind }, language),
    queryFn: () => fetchNearbyPlaces(api, { lat, lng, kind, language, limit: PLACE_LIMIT }),
  });
}

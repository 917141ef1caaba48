import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { QUERY_KEYS } from "@/constants/query-keys";
import { loadHomeAreas, type HomeAreas } from "@/services/home/home-areas";
import { useServices } from "../app/useServices";
import { useSortPosition } from "../area/useSortPosition";
import { useSettings } from "../settings/useSettings";

export function useHomeAreas(): UseQueryResult<HomeAreas> {
  const services = useServices();
  const { language } = useSettings();
  const isFocused = useIsFocused();
  const { position, isLocating } = useSortPosition();

  // Home stays mounted under other screens while the user moves.
  useEffect(() => {
    if (!isFocused) return;
    void services.queryClient.refetchQueries(
      { queryKey: QUERY_KEYS.currentPosition(true), type: "active", stale: true },
      { cancelRefetch: false },
    );
  }, [isFocused, services]);

  return useQuery({
    queryKey: QUERY_KEYS.homeAreas(position, language),
    queryFn: () => loadHomeAreas(services, position, language),
    enabled: !isLocating,
    placeholderData: keepPreviousData,
  });
}

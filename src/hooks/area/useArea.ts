import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Area } from "@/api/types";
import { QUERY_KEYS } from "@/constants/query-keys";
import { useServices } from "../app/useServices";
import { useSettings } from "../settings/useSettings";

export function useArea(areaId: string): UseQueryResult<Area> {
  const { catalog } = useServices();
  const { language } = useSettings();
  return useQuery({
    queryKey: QUERY_KEYS.area(areaId, language),
    queryFn: () => catalog.getArea(areaId, language),
    // Keeps the screen, and any directions on it, while another language loads.
    placeholderData: (previousArea) => (previousArea?.id === areaId ? previousArea : undefined),
  });
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { fetchCity } from "@/api/cities";
import type { City } from "@/api/types";
import { QUERY_KEYS } from "@/constants/query-keys";
import { useServices } from "../app/useServices";
import { useSettings } from "../settings/useSettings";

export function useCity(cityId: string): UseQueryResult<City> {
  const { api } = useServices();
  const { language } = useSettings();
  return useQuery({ queryKey: QUERY_KEYS.city(cityId, language), queryFn: () => fetchCity(api, cityId, language) });
}

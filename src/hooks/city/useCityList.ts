import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { fetchCityPage } from "@/api/cities";
import type { CitySummary } from "@/api/types";
import { QUERY_KEYS } from "@/constants/query-keys";
import { usePagedQuery } from "../app/usePagedQuery";
import { useServices } from "../app/useServices";
import { useSettings } from "../settings/useSettings";

export function useCityList(): UseInfiniteQueryResult<CitySummary[]> {
  const { api } = useServices();
  const { language } = useSettings();
  return usePagedQuery({
    queryKey: QUERY_KEYS.cityList(language),
    fetchPage: (cursor) => fetchCityPage(api, language, cursor),
    getItems: (page) => page.cities,
  });
}

import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { fetchAreaPage, type AreaFilter } from "@/api/areas";
import type { AreaSummary } from "@/api/types";
import { QUERY_KEYS } from "@/constants/query-keys";
import { usePagedQuery } from "../app/usePagedQuery";
import { useServices } from "../app/useServices";
import { useSettings } from "../settings/useSettings";

export function useAreaList(filter: AreaFilter, isEnabled = true): UseInfiniteQueryResult<AreaSummary[]> {
  const { api } = useServices();
  const { language } = useSettings();
  return usePagedQuery({
    queryKey: QUERY_KEYS.areaList(filter, language),
    fetchPage: (cursor) => fetchAreaPage(api, { ...filter, cursor, language }),
    getItems: (page) => page.areas,
    isEnabled,
  });
}

import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Schemas } from "@/api/types";
import { QUERY_KEYS } from "@/constants/query-keys";
import { useDebouncedValue } from "../app/useDebouncedValue";
import { useServices } from "../app/useServices";
import { useSettings } from "../settings/useSettings";

const DEBOUNCE_DELAY_MS = 250;

/** Keeps the previous results on screen while the user types. An empty `query` sends no request. */
export function useCatalogSearch(query: string): UseQueryResult<Schemas["SearchResults"]> {
  const { catalog } = useServices();
  const { language } = useSettings();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);

  return useQuery({
    queryKey: QUERY_KEYS.search(debouncedQuery, language),
    queryFn: () => catalog.searchCatalog(debouncedQuery, language),
    enabled: debouncedQuery !== "",
    placeholderData: debouncedQuery === "" ? undefined : keepPreviousData,
    // Offline results cover only the downloads, so they must be refetched on reconnect.
    staleTime: 0,
  });
}

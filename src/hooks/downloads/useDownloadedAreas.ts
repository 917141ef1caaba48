import type { Area } from "@/api/types";
import { matchesSearchText } from "@/domain/download/name-search";
import { useDownloads } from "./useDownloads";

/** The areas that work offline. With `searchText`, those whose own or city's name matches it in any language. */
export function useDownloadedAreas(searchText?: string): Area[] {
  const areas = useDownloads().flatMap(({ area, installed }) => (installed ? [area] : []));
  return searchText === undefined ? areas : areas.filter(({ names }) => matchesSearchText(names, searchText));
}

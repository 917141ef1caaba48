import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useCatalogSearch } from "@/hooks/search/useCatalogSearch";
import { RowListSkeleton } from "../skeletons/row-list-skeleton";
import { EmptyState } from "../status/empty-state";
import { ErrorState } from "../status/error-state";
import type { SearchResult } from "./search-result";
import { SearchResultGroup } from "./search-result-group";

interface Props {
  query: string;
  onSelect: (result: SearchResult) => void;
  /** Shown while `query` is blank. */
  idleContent: ReactNode;
}

export function SearchResults({ query, onSelect, idleContent }: Props): ReactNode {
  const { t } = useTranslation();
  const trimmedQuery = query.trim();
  const { data, error, isPlaceholderData, refetch } = useCatalogSearch(trimmedQuery);
  const hasResponse = trimmedQuery !== "" && data !== undefined && !isPlaceholderData;
  useAnnouncement(hasResponse ? t("search.resultCount", { count: data.areas.length + data.cities.length }) : null);

  if (trimmedQuery === "") return idleContent;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;

  const isEmpty = data?.areas.length === 0 && data.cities.length === 0;
  if (!data || (isEmpty && isPlaceholderData)) return <RowListSkeleton rowCount={3} hasTitle />;
  if (isEmpty) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t("search.emptyTitle", { query: trimmedQuery })}
        message={t("search.emptyMessage")}
      />
    );
  }

  return (
    <>
      <SearchResultGroup
        title={t("search.cities")}
        results={data.cities.map((city) => ({ kind: "city", city }))}
        onSelect={onSelect}
      />
      <SearchResultGroup
        title={t("search.areas")}
        results={data.areas.map((area) => ({ kind: "area", area }))}
        onSelect={onSelect}
      />
    </>
  );
}

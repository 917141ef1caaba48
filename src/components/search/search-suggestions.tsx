import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/hooks/app/useIsOnline";
import { useAreaList } from "@/hooks/area/useAreaList";
import { useCityList } from "@/hooks/city/useCityList";
import { useDownloadedAreas } from "@/hooks/downloads/useDownloadedAreas";
import type { SearchResult } from "./search-result";
import { SearchResultGroup } from "./search-result-group";

const SUGGESTION_COUNT = 4;

interface Props {
  onSelect: (result: SearchResult) => void;
}

export function SearchSuggestions({ onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: popularAreas = [] } = useAreaList({ position: null });
  const { data: cities = [] } = useCityList();
  const downloadedAreas = useDownloadedAreas();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <SearchResultGroup
        title={t("home.downloads")}
        results={downloadedAreas.map((area) => ({ kind: "area", area }))}
        onSelect={onSelect}
      />
    );
  }

  return (
    <>
      <SearchResultGroup
        title={t("home.popular")}
        results={popularAreas.slice(0, SUGGESTION_COUNT).map((area) => ({ kind: "area", area }))}
        onSelect={onSelect}
      />
      <SearchResultGroup
        title={t("city.listTitle")}
        results={cities.slice(0, SUGGESTION_COUNT).map((city) => ({ kind: "city", city }))}
        onSelect={onSelect}
      />
    </>
  );
}

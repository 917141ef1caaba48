import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatTypeAndCity } from "../area/area-captions";
import { formatCityCaption } from "../city/city-caption";
import { ListRow } from "../layout/list-row";
import { RowGroup } from "../layout/row-group";
import { SectionHeader } from "../layout/section-header";
import { Thumbnail } from "../layout/thumbnail";
import type { SearchResult } from "./search-result";

interface Props {
  title: string;
  results: SearchResult[];
  onSelect: (result: SearchResult) => void;
}

export function SearchResultGroup({ title, results, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  if (results.length === 0) return null;

  return (
    <View>
      <SectionHeader title={title} />
      <RowGroup>
        {results.map((result) => {
          const { id, name, thumbnailUrl } = result.kind === "area" ? result.area : result.city;
          return (
            <ListRow
              key={id}
              title={name}
              caption={result.kind === "area" ? formatTypeAndCity(t, result.area) : formatCityCaption(t, result.city)}
              leading={<Thumbnail url={thumbnailUrl} />}
              hasChevron
              onPress={() => onSelect(result)}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}

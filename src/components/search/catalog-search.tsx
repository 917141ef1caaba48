import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { SearchField } from "../form/search-field";
import { Card } from "../layout/card";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { OfflineBanner } from "../status/offline-banner";
import type { SearchResult } from "./search-result";
import { SearchResults } from "./search-results";

interface Props {
  onSelect: (result: SearchResult) => void;
  /** The user wants to place `name`, the trimmed query, on the map. */
  onPinRequest: (name: string) => void;
  /** Shown while the query is blank. */
  idleContent?: ReactNode;
}

/** A search field with its results, for picking an area or a city. Place it in a scrolling parent. */
export function CatalogSearch({ onSelect, onPinRequest, idleContent }: Props): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const name = query.trim();
  return (
    <View style={styles.search}>
      <SearchField query={query} onQueryChange={setQuery} placeholder={t("search.placeholder")} />
      <OfflineBanner message={t("search.offline")} />
      <SearchResults query={query} onSelect={onSelect} idleContent={idleContent} />
      {name !== "" && (
        <Card>
          <ListRow
            title={t("map.pinUnlisted")}
            leading={<IconCircle icon="map-marker-plus-outline" size={52} />}
            hasChevron
            onPress={() => onPinRequest(name)}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps a sheet from resizing with each keystroke.
  search: { minHeight: 340, gap: SPACING.md },
});

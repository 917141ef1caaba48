import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { SearchField } from "@/components/form/search-field";
import { BackButton } from "@/components/layout/back-button";
import { Screen } from "@/components/layout/screen";
import { ScrollContent } from "@/components/layout/scroll-content";
import type { SearchResult } from "@/components/search/search-result";
import { SearchResults } from "@/components/search/search-results";
import { SearchSuggestions } from "@/components/search/search-suggestions";
import { OfflineBanner } from "@/components/status/offline-banner";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import type { ScreenProps } from "@/constants/routes";

export function SearchScreen({ navigation }: ScreenProps<"Search">): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");

  function openResult(result: SearchResult): void {
    Keyboard.dismiss();
    if (result.kind === "area") navigation.navigate("AreaDetail", { areaId: result.area.id });
    else navigation.navigate("City", { cityId: result.city.id });
  }

  const header = (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.field}>
        <SearchField query={query} onQueryChange={setQuery} placeholder={t("search.placeholder")} />
      </View>
    </View>
  );

  return (
    <Screen header={header}>
      <ScrollContent keyboardDismissMode="on-drag">
        <OfflineBanner message={t("search.offline")} />
        <SearchResults query={query} onSelect={openResult} idleContent={<SearchSuggestions onSelect={openResult} />} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.xs,
    paddingRight: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
  field: { flex: 1 },
});

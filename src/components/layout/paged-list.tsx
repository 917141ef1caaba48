import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { QueryContent } from "../status/query-content";
import { getPagingProps } from "./paging-props";

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  skeleton: ReactNode;
  emptyState: ReactNode;
  header?: ReactElement;
  columnCount?: number;
}

/** A virtualized list that loads the next page as its end comes near. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  header,
  columnCount = 1,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();

  return (
    <FlatList
      testID="paged-list"
      data={query.data}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.gridRow : undefined}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      }
      {...getPagingProps(t, query)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
  gridRow: { gap: SPACING.md },
});

import type { ReactElement, ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import type { Action } from "../form/text-button";
import { GroupedRow } from "./grouped-row";
import type { PagingProps } from "./paging-props";
import { SectionHeader } from "./section-header";

interface Props<Item> extends PagingProps {
  header?: ReactNode;
  sections: { title: string; action?: Action; data: Item[] }[];
  emptyState?: ReactElement;
  /** `index` counts within the section. */
  renderRow: (item: Item, index: number) => ReactNode;
}

/** A virtualized list with one titled card for each section. */
export function GroupedSectionList<Item extends { id: string }>({
  header,
  sections,
  emptyState,
  renderRow,
  ...pagingProps
}: Props<Item>): ReactNode {
  return (
    <SectionList
      sections={sections}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.title} action={section.action} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <GroupedRow index={index} rowCount={section.data.length}>
          {renderRow(item, index)}
        </GroupedRow>
      )}
      ListEmptyComponent={emptyState}
      {...pagingProps}
      ListFooterComponentStyle={styles.footer}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md },
  sectionHeader: { paddingTop: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});

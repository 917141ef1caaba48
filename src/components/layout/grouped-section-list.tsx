import type { ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { GroupedRow } from "./grouped-row";
import { SectionHeader } from "./section-header";

interface Props<Item> {
  header: ReactNode;
  sections: { title: string; data: Item[] }[];
  /** `index` counts within the section. */
  renderRow: (item: Item, index: number) => ReactNode;
}

/** A virtualized list with one titled card for each section. */
export function GroupedSectionList<Item extends { id: string }>({
  header,
  sections,
  renderRow,
}: Props<Item>): ReactNode {
  return (
    <SectionList
      sections={sections}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <GroupedRow index={index} rowCount={section.data.length}>
          {renderRow(item, index)}
        </GroupedRow>
      )}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md },
  sectionHeader: { paddingTop: SPACING.sm },
});

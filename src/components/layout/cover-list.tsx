import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { CoverHeader } from "./cover-header";
import { CoverHeading, type CoverHeadingProps } from "./cover-heading";

/** The scroll offset at which the cover's text reaches the header. */
const OPAQUE_HEADER_OFFSET = 120;

interface Props<Item> extends CoverHeadingProps {
  /** Floating buttons opposite Back. */
  actions?: ReactNode;
  /** The content between the cover and the items. */
  children: ReactNode;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  footer?: ReactNode;
}

/** A virtualized list that starts with a cover image. Use it in a full-bleed `Screen`. */
export function CoverList<Item extends { id: string }>({
  actions,
  children,
  items,
  renderItem,
  footer,
  ...headingProps
}: Props<Item>): ReactNode {
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);

  const header = (
    <>
      <CoverHeading {...headingProps} />
      <View style={[styles.padded, styles.sections]}>{children}</View>
    </>
  );

  return (
    <>
      <CoverHeader title={headingProps.title} isOpaque={isHeaderOpaque} actions={actions} />
      <FlatList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => <View style={styles.padded}>{renderItem(item, index)}</View>}
        ListHeaderComponent={header}
        ListFooterComponent={<View style={[styles.padded, styles.sections]}>{footer}</View>}
        onScroll={({ nativeEvent }) => setIsHeaderOpaque(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  padded: { paddingHorizontal: SCREEN_PADDING },
  sections: { gap: SPACING.md, paddingTop: SPACING.lg },
});

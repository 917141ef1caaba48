import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { AppText } from "./app-text";
import { CoverHeader } from "./cover-header";
import { CoverImage } from "./cover-image";

/** Below the status bar. */
export const COVER_HEIGHT = 256;
/** The scroll offset at which the cover's text reaches the header. */
const OPAQUE_HEADER_OFFSET = 120;

interface Props<Item> {
  imageUrl: string;
  title: string;
  /** The small label above the title. */
  overline: string;
  badge?: ReactNode;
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
  imageUrl,
  title,
  overline,
  badge,
  actions,
  children,
  items,
  renderItem,
  footer,
}: Props<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const coverSize = { minHeight: insets.top + COVER_HEIGHT, paddingTop: insets.top + COVER_HEIGHT * 0.6 };

  const header = (
    <>
      <CoverImage url={imageUrl} style={[styles.cover, coverSize]}>
        <AppText variant="label" color="onImageAccent" maxFontSizeMultiplier={1.4}>
          {overline}
        </AppText>
        <View style={styles.titleRow}>
          <AppText variant="title" role="heading" color="onImage" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
      </CoverImage>
      <View style={[styles.padded, styles.sections]}>{children}</View>
    </>
  );

  return (
    <>
      <CoverHeader title={title} isOpaque={isHeaderOpaque} actions={actions} />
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
  cover: { gap: 2, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.lg },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1, fontSize: 30, lineHeight: 36 },
  padded: { paddingHorizontal: SCREEN_PADDING },
  sections: { gap: SPACING.md, paddingTop: SPACING.lg },
});

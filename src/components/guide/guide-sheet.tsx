import BottomSheet, { BottomSheetFlatList, type BottomSheetFlatListMethods } from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View, type ListRenderItemInfo } from "react-native";
import type { Area, Route } from "@/api/types";
import { FLOATING_SHADOW, SCREEN_PADDING, SHEET_RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import type { GuideMapState } from "@/hooks/guide/useGuideMap";
import type { GuideSpot } from "@/hooks/guide/useGuideSpots";
import { listGuideItems, type GuideListItem } from "./guide-list-items";
import { GuideListRow } from "./guide-list-row";
import { GuidePanel } from "./guide-panel";
import { SHEET_HANDLE_HEIGHT, SheetHandle } from "./sheet-handle";

const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;

interface Props {
  area: Area;
  route: Route | undefined;
  spots: GuideSpot[];
  state: GuideMapState;
  topInset: number;
  collapsedHeight: number;
  /** Reports the height that shows the whole panel. */
  onPanelHeightChange: (height: number) => void;
  onRouteChange: (routeId: string | undefined) => void;
}

/** Shows a panel when collapsed. Expanded, it adds a list of everything on the map. */
export function GuideSheet({
  area,
  route,
  spots,
  state,
  topInset,
  collapsedHeight,
  onPanelHeightChange,
  onRouteChange,
}: Props): ReactNode {
  const colors = useColors();
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const { isListOpen, setIsListOpen } = state;

  useEffect(() => {
    if (!isListOpen) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isListOpen]);

  function selectRoute(routeId: string | undefined): void {
    onRouteChange(routeId);
    setIsListOpen(false);
  }

  return (
    <BottomSheet
      index={isListOpen ? EXPANDED_INDEX : COLLAPSED_INDEX}
      onChange={(index) => setIsListOpen(index === EXPANDED_INDEX)}
      snapPoints={[collapsedHeight, "100%"]}
      topInset={topInset}
      enableDynamicSizing={false}
      animateOnMount={false}
      // The library's defaults would merge the whole sheet into one element with an English label.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={[styles.sheet, { backgroundColor: colors.surface }]}
    >
      <BottomSheetFlatList
        ref={listRef}
        data={listGuideItems(area, spots, state.filter)}
        showsVerticalScrollIndicator={isListOpen}
        ListHeaderComponent={
          <View
            testID="guide-panel"
            style={styles.panel}
            onLayout={({ nativeEvent }) => onPanelHeightChange(nativeEvent.layout.height + SHEET_HANDLE_HEIGHT)}
          >
            <GuidePanel area={area} route={route} spots={spots} state={state} />
          </View>
        }
        renderItem={({ item }: ListRenderItemInfo<GuideListItem>) => (
          <View aria-hidden={!isListOpen} style={styles.row}>
            <GuideListRow item={item} area={area} activeRoute={route} state={state} onRouteSelect={selectRoute} />
          </View>
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS, boxShadow: FLOATING_SHADOW },
  panel: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
  row: { paddingHorizontal: SPACING.xs },
});

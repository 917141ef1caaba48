import BottomSheet, { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ListRenderItemInfo } from "react-native";
import type { Area, Route } from "@/api/types";
import { latestFixAtom } from "@/atoms/location-atoms";
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, SHEET_RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { useServices } from "@/hooks/app/useServices";
import type { GuideMapState } from "@/hooks/guide/useGuideMap";
import type { GuideSpot } from "@/hooks/guide/useGuideSpots";
import { useSpotStates } from "@/hooks/visit/useSpotStates";
import { Button } from "../form/button";
import { listGuideItems, type GuideListItem } from "./guide-list-items";
import { GuideListRow } from "./guide-list-row";
import { ListItemFrame } from "./list-item-frame";
import { SheetHandle } from "./sheet-handle";

const SNAP_POINTS = ["100%"];

interface Props {
  area: Area;
  route: Route | undefined;
  spots: GuideSpot[];
  state: GuideMapState;
  onRouteChange: (routeId: string | undefined) => void;
}

/** Everything on the map as a list, in a sheet that covers its parent. */
export function GuideListSheet({ area, route, spots, state, onRouteChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const colors = useColors();
  const spotStates = useSpotStates(area.id);
  // Read once, so that rows do not change places while the list is open.
  const [userPosition] = useState(() => store.get(latestFixAtom));

  function closeList(): void {
    state.setIsListOpen(false);
  }

  function selectRoute(routeId: string | undefined): void {
    onRouteChange(routeId);
    closeList();
  }

  return (
    <BottomSheet
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      onClose={closeList}
      // The library's defaults would merge the whole sheet into one element with an English label.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={[styles.sheet, { backgroundColor: colors.surface }]}
    >
      <View testID="guide-list" style={styles.content}>
        <BottomSheetFlatList
          data={listGuideItems(area, spots, { filter: state.filter, userPosition, spotStates })}
          contentContainerStyle={styles.list}
          renderItem={({ item }: ListRenderItemInfo<GuideListItem>) => (
            <ListItemFrame>
              <GuideListRow item={item} area={area} activeRoute={route} state={state} onRouteSelect={selectRoute} />
            </ListItemFrame>
          )}
        />
        <Button icon="map-outline" label={t("guide.showMap")} onPress={closeList} style={styles.mapButton} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  content: { flex: 1 },
  list: { paddingBottom: MIN_TOUCH_SIZE + SPACING.xl },
  mapButton: {
    position: "absolute",
    bottom: SPACING.md,
    alignSelf: "center",
    borderRadius: MIN_TOUCH_SIZE,
    boxShadow: FLOATING_SHADOW,
  },
});

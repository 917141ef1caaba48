import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Area, Route } from "@/api/types";
import { useColors } from "@/hooks/app/useColors";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { useGuideMap } from "@/hooks/guide/useGuideMap";
import { useGuideSpots } from "@/hooks/guide/useGuideSpots";
import { useAutoPlay } from "@/hooks/visit/useAutoPlay";
import { AreaOfflineBanner } from "../area/area-offline-banner";
import { MiniPlayer } from "../player/mini-player";
import { SnackbarHost } from "../status/snackbar-host";
import { GuideHeader } from "./guide-header";
import { GuideListSheet } from "./guide-list-sheet";
import { GuideMapView } from "./guide-map-view";
import { GuidePanel } from "./guide-panel";
import { PanelSheet } from "./panel-sheet";

// The usual heights, which apply until the first layout.
const ESTIMATED_HEADER_HEIGHT = 112;
const ESTIMATED_SHEET_HEIGHT = 144;

interface Props {
  area: Area;
  route: Route | undefined;
  linkedSpotId: string | undefined;
  onRouteChange: (routeId: string | undefined) => void;
}

export function GuideMap({ area, route, linkedSpotId, onRouteChange }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const spots = useGuideSpots(area, route);
  const state = useGuideMap(area, linkedSpotId);
  const [headerHeight, setHeaderHeight] = useState(insets.top + ESTIMATED_HEADER_HEIGHT);
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  // With large text the banner would cover the map, so it moves into the sheet, which scrolls.
  const isNarrow = useIsNarrowLayout();
  const offlineBanner = <AreaOfflineBanner areaId={area.id} />;
  const guideProps = { area, route, spots, state };
  useAutoPlay(area, route?.id ?? null);

  return (
    <View style={[styles.screen, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}>
      <View style={styles.mapLayers}>
        <GuideMapView {...guideProps} padding={{ top: headerHeight, bottom: sheetHeight }} />
        <GuideHeader
          area={area}
          filter={state.filter}
          onFilterChange={state.applyFilter}
          onHeightChange={setHeaderHeight}
          banner={!isNarrow && offlineBanner}
        />
        <View style={styles.sheets}>
          <PanelSheet
            isCovered={state.isListOpen}
            onSwipeUp={() => state.setIsListOpen(true)}
            onHeightChange={setSheetHeight}
          >
            <GuidePanel {...guideProps} />
            {isNarrow && offlineBanner}
          </PanelSheet>
          {state.isListOpen && <GuideListSheet {...guideProps} onRouteChange={onRouteChange} />}
        </View>
        <SnackbarHost />
      </View>
      <MiniPlayer />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  mapLayers: { flex: 1, overflow: "hidden" },
  sheets: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
});

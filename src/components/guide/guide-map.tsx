import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Area, Route } from "@/api/types";
import { useColors } from "@/hooks/app/useColors";
import { useGuideMap } from "@/hooks/guide/useGuideMap";
import { useGuideSpots } from "@/hooks/guide/useGuideSpots";
import { useAutoPlay } from "@/hooks/visit/useAutoPlay";
import { MiniPlayer } from "../player/mini-player";
import { SnackbarHost } from "../status/snackbar-host";
import { GuideHeader } from "./guide-header";
import { GuideMapView } from "./guide-map-view";
import { GuideSheet } from "./guide-sheet";

// The usual heights, which apply until the first layout.
const ESTIMATED_HEADER_HEIGHT = 112;
const ESTIMATED_SHEET_HEIGHT = 144;
/** With large text the collapsed sheet stops here, and the rest of its panel is a drag away. */
const MAX_COLLAPSED_SHEET_FRACTION = 0.5;

interface Props {
  area: Area;
  route: Route | undefined;
  linkedSpotId: string | undefined;
  onRouteChange: (routeId: string | undefined) => void;
}

export function GuideMap({ area, route, linkedSpotId, onRouteChange }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const spots = useGuideSpots(area, route);
  const state = useGuideMap(area, linkedSpotId);
  const [headerHeight, setHeaderHeight] = useState(insets.top + ESTIMATED_HEADER_HEIGHT);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  const padding = {
    top: headerHeight,
    bottom: Math.min(panelHeight, windowSize.height * MAX_COLLAPSED_SHEET_FRACTION),
  };
  useAutoPlay(area, route?.id ?? null);

  return (
    <View style={[styles.screen, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}>
      <View style={styles.mapLayers}>
        <GuideMapView area={area} route={route} spots={spots} state={state} padding={padding} />
        <GuideHeader
          area={area}
          filter={state.filter}
          onFilterChange={state.applyFilter}
          onHeightChange={setHeaderHeight}
        />
        <GuideSheet
          area={area}
          route={route}
          spots={spots}
          state={state}
          topInset={headerHeight}
          collapsedHeight={padding.bottom}
          onPanelHeightChange={setPanelHeight}
          onRouteChange={onRouteChange}
        />
        <SnackbarHost />
      </View>
      <MiniPlayer />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  mapLayers: { flex: 1, overflow: "hidden" },
});

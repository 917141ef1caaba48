import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import type { MapAdapterProps, MapOverlay, MapStroke } from "@/adapters/map/map-adapter";
import { MAP_COLORS } from "@/constants/map-colors";
import { BASE_MAP_COLORS } from "@/constants/map-styles";
import type { Position } from "@/domain/geo/position";
import { getFocusCamera, type MapFocus, type MapPadding, type ViewportSize } from "@/domain/map/camera";
import { usePlatformComponents } from "@/hooks/app/usePlatformComponents";
import { useMediaUri } from "@/hooks/downloads/useMediaUri";

const NO_PADDING = { top: 0, bottom: 0 };
const NO_LINES: MapLine[] = [];
const WORLD_FOCUS: MapFocus = { type: "fit", positions: [] };
const DEFAULT_ZOOM = 15;
const CASING_WIDTH = 2;
const LINE_STYLES = {
  route: { color: MAP_COLORS.route, width: 4 },
  directions: { color: MAP_COLORS.user, width: 5 },
  /** Shows a direction only, where no way is known. */
  straight: { color: MAP_COLORS.user, width: 2 },
};

export interface MapLine {
  id: string;
  kind: keyof typeof LINE_STYLES;
  path: Position[];
}

interface Props extends Pick<
  MapAdapterProps,
  "hasBaseMap" | "pins" | "onPinPress" | "onMapPress" | "onGestureStart" | "onZoomChange"
> {
  /** The camera moves when the view that this describes changes. Null leaves it where it is. */
  focus: MapFocus | null;
  lines?: MapLine[];
  overlay?: MapOverlay | null;
  userFix?: (Position & { accuracyM: number | null }) | null;
  padding?: MapPadding;
  /** False for a map inside a scrolling view. */
  isInteractive?: boolean;
  style: ViewProps["style"];
}

function createStrokes({ id, kind, path }: MapLine): MapStroke[] {
  const { color, width } = LINE_STYLES[kind];
  return [
    { id: `${id}-casing`, path, color: MAP_COLORS.outline, width: width + 2 * CASING_WIDTH },
    { id, path, color, width },
  ];
}

/** Draws positions as given. A map that may show the base map of mainland China must use `StreetMap`. */
export function MapCanvas({
  focus,
  pins,
  lines = NO_LINES,
  overlay,
  userFix,
  hasBaseMap,
  padding = NO_PADDING,
  isInteractive = true,
  style,
  ...eventHandlers
}: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView } = usePlatformComponents();
  const overlayUri = useMediaUri(overlay?.imageUrl);
  const isDark = useTheme().dark;
  const isMotionReduced = useReducedMotion();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<ViewportSize | null>(null);
  const camera = getFocusCamera(focus ?? WORLD_FOCUS, measuredSize ?? windowSize, padding);
  const [initialCamera] = useState({ center: camera.center, zoom: camera.zoom ?? DEFAULT_ZOOM });

  return (
    <View
      style={[styles.canvas, { backgroundColor: BASE_MAP_COLORS[isDark ? "dark" : "light"] }, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setMeasuredSize(layout);
      }}
    >
      <MapView
        initialCamera={initialCamera}
        camera={focus && camera}
        isCameraAnimated={!isMotionReduced}
        padding={padding}
        hasBaseMap={hasBaseMap}
        isDark={isDark}
        isInteractive={isInteractive}
        overlay={overlay && overlayUri ? { ...overlay, imageUrl: overlayUri } : null}
        strokes={lines.flatMap(createStrokes)}
        pins={pins}
        userLocation={userFix ? { ...userFix, label: t("map.yourLocation") } : null}
        {...eventHandlers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: "hidden" },
});

import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import type { MapAdapterProps } from "@/adapters/map/map-adapter";
import type { Position } from "@/domain/geo/position";
import { fromBaseMapPosition, toBaseMapPath, toBaseMapPosition } from "@/domain/map/base-map";
import { MapCanvas, type MapLine } from "./map-canvas";

interface Props extends Pick<MapAdapterProps, "pins" | "onPinPress" | "onMapPress"> {
  /** The camera shows these and all of `lines`. With neither it shows the world. */
  focusPositions: Position[];
  maxFocusZoom?: number;
  lines?: MapLine[];
  style: ViewProps["style"];
}

/** A map with no overlay, which therefore needs its base map everywhere. Its props and events use WGS-84. */
export function StreetMap({
  focusPositions,
  maxFocusZoom,
  pins,
  lines = [],
  onPinPress,
  onMapPress,
  style,
}: Props): ReactNode {
  const alignedLines = lines.map((line) => ({ ...line, path: toBaseMapPath(line.path) }));
  const positions = [...focusPositions.map(toBaseMapPosition), ...alignedLines.flatMap((line) => line.path)];

  return (
    <MapCanvas
      hasBaseMap
      focus={{ type: "fit", positions, maxZoom: maxFocusZoom }}
      pins={pins.map((pin) => ({ ...pin, ...toBaseMapPosition(pin) }))}
      lines={alignedLines}
      onPinPress={onPinPress}
      onMapPress={(position) => onMapPress?.(fromBaseMapPosition(position))}
      style={style}
    />
  );
}

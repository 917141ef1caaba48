import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Area, Route, Spot } from "@/api/types";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { isBaseMapAligned } from "@/domain/map/base-map";
import { fitPositions, MAX_ZOOM } from "@/domain/map/camera";
import { getNumberedPinImage } from "@/domain/map/pin-images";
import { separatePins } from "@/domain/map/pin-separation";
import { MapCanvas } from "../map/map-canvas";
import { MapCredit } from "../map/map-credit";

const ASPECT_RATIO = 0.94;

interface Props {
  area: Area;
  route: Route;
  stops: Spot[];
}

export function RouteMap({ area, route, stops }: Props): ReactNode {
  const width = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const focus = { type: "fit" as const, positions: [...route.path, ...stops], maxZoom: MAX_ZOOM };
  const { zoom } = fitPositions(focus, { width, height: width / ASPECT_RATIO });
  const credit = area.mapOverlay?.credit;
  const pins = stops.map(({ id, name, lat, lng }, index) => ({
    id,
    lat,
    lng,
    label: name,
    image: getNumberedPinImage(index + 1),
  }));

  return (
    <View>
      <MapCanvas
        style={styles.map}
        focus={focus}
        overlay={area.mapOverlay}
        hasBaseMap={isBaseMapAligned(area.countryCode)}
        lines={[{ id: route.id, kind: "route", path: route.path }]}
        pins={separatePins(pins, zoom)}
        isInteractive={false}
      />
      {credit ? (
        <View style={styles.credit}>
          <MapCredit credit={credit} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: ASPECT_RATIO },
  credit: { position: "absolute", right: SPACING.xs, bottom: SPACING.xs },
});

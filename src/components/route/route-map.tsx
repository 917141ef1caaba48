import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Area, Route, Spot } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { isBaseMapAligned } from "@/domain/map/base-map";
import { MAX_ZOOM } from "@/domain/map/camera";
import { getNumberedPinImage } from "@/domain/map/pin-images";
import { MapCanvas } from "../map/map-canvas";
import { MapCredit } from "../map/map-credit";

interface Props {
  area: Area;
  route: Route;
  stops: Spot[];
}

export function RouteMap({ area, route, stops }: Props): ReactNode {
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
        focus={{ type: "fit", positions: [...route.path, ...stops], maxZoom: MAX_ZOOM }}
        overlay={area.mapOverlay}
        hasBaseMap={isBaseMapAligned(area.countryCode)}
        lines={[{ id: route.id, kind: "route", path: route.path }]}
        pins={pins}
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
  map: { aspectRatio: 0.94 },
  credit: { position: "absolute", right: SPACING.xs, bottom: SPACING.xs },
});

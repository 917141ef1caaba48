import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Area, Route, Spot } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { MAX_ZOOM } from "@/domain/map/camera";
import { getNumberedPinImage } from "@/domain/map/pin-images";
import { useColors } from "@/hooks/app/useColors";
import { AppText } from "../layout/app-text";
import { MapCanvas } from "../map/map-canvas";

export const ROUTE_MAP_HEIGHT = 300;

interface Props {
  area: Area;
  route: Route;
  stops: Spot[];
}

export function RouteMap({ area, route, stops }: Props): ReactNode {
  const colors = useColors();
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
        countryCode={area.countryCode}
        lines={[{ id: route.id, kind: "route", path: route.path }]}
        pins={pins}
        isInteractive={false}
      />
      {credit ? (
        <AppText
          variant="caption"
          maxFontSizeMultiplier={1}
          style={[styles.credit, { backgroundColor: colors.surface }]}
        >
          {credit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: ROUTE_MAP_HEIGHT },
  credit: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: SPACING.xs,
    fontSize: 10,
    lineHeight: 16,
  },
});

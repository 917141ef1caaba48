import { Asset } from "expo-asset";
import { circle, icon, imageOverlay, layerGroup, marker, polyline, type Layer, type Marker } from "leaflet";
import {
  USER_PIN_Z_INDEX,
  type MapOverlay,
  type MapPin,
  type MapStroke,
  type MapUserLocation,
} from "@/adapters/map/map-adapter";
import { PIN_IMAGES } from "@/assets/pins";
import { MAP_COLORS } from "@/constants/map-colors";

/** Leaflet adds a marker's pixel row to its z-index, so one step must exceed the map's height. */
const Z_INDEX_STEP = 10_000;

export function createOverlayLayer({ imageUrl, swLat, swLng, neLat, neLng }: MapOverlay): Layer {
  const corners: [number, number][] = [
    [swLat, swLng],
    [neLat, neLng],
  ];
  return imageOverlay(imageUrl, corners, { pane: "tilePane" });
}

export function createStrokesLayer(strokes: MapStroke[]): Layer {
  return layerGroup(
    strokes.map(({ id, path, color, width }) =>
      polyline(path, { color, weight: width, interactive: false, className: `map-line-${id}` }),
    ),
  );
}

export function createPinMarker({ lat, lng, image, label, zIndex = 0 }: MapPin, isInteractive: boolean): Marker {
  const { uri, width, height } = Asset.fromModule(PIN_IMAGES[image]);
  return marker([lat, lng], {
    // The web bundler always gives the URL of an image's 1x file.
    icon: icon({ iconUrl: uri.replace(/\.png$/, "@2x.png"), iconSize: [width ?? 0, height ?? 0] }),
    alt: label,
    zIndexOffset: zIndex * Z_INDEX_STEP,
    interactive: isInteractive,
    keyboard: isInteractive,
    autoPanOnFocus: false,
  });
}

export function createUserLayer(location: MapUserLocation): Layer {
  return layerGroup([
    circle(location, {
      radius: location.accuracyM ?? 0,
      stroke: false,
      fillColor: MAP_COLORS.userAccuracy,
      fillOpacity: 1,
      interactive: false,
    }),
    createPinMarker({ ...location, id: "user", image: "user", zIndex: USER_PIN_Z_INDEX }, false),
  ]);
}

import { memo, useRef, type ReactNode } from "react";
import { Image, Platform } from "react-native";
import { Marker, type MapMarker } from "react-native-maps";
import { PIN_IMAGES } from "@/assets/pins";
import type { MapPin } from "./map-adapter";
import { convertToLatLng } from "./map-coordinates";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * On iOS the `image` prop draws nothing: react-native-maps loads it through `RCTBridge.currentBridge`, which is nil.
 * Android needs that prop, because it clips a marker's child views.
 */
const USES_CHILD_IMAGE = Platform.OS === "ios";

interface Props extends MapPin {
  onPress?: (pinId: string) => void;
}

/** `memo` skips unchanged pins. */
export const NativeMapPin = memo(function NativeMapPin({
  id,
  lat,
  lng,
  image,
  label,
  zIndex,
  onPress,
}: Props): ReactNode {
  const markerRef = useRef<MapMarker>(null);

  return (
    <Marker
      // Android applies `zIndex` only when it creates a marker.
      key={zIndex}
      ref={markerRef}
      identifier={id}
      coordinate={convertToLatLng({ lat, lng })}
      image={USES_CHILD_IMAGE ? undefined : PIN_IMAGES[image]}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={label}
      tracksViewChanges={false}
      tappable={onPress !== undefined}
      stopPropagation
      onPress={() => onPress?.(id)}
    >
      {USES_CHILD_IMAGE && <Image source={PIN_IMAGES[image]} onLoad={() => markerRef.current?.redraw()} />}
    </Marker>
  );
});

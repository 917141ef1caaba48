import { memo, type ReactNode } from "react";
import { Marker } from "react-native-maps";
import { PIN_IMAGES } from "@/assets/pins";
import type { MapPin } from "./map-adapter";
import { convertToLatLng } from "./map-coordinates";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface Props extends MapPin {
  onPress?: (pinId: string) => void;
}

/** A bundled image, because Android clips a marker's child views. `memo` skips unchanged pins. */
export const NativeMapPin = memo(function NativeMapPin({
  id,
  lat,
  lng,
  image,
  label,
  zIndex,
  onPress,
}: Props): ReactNode {
  return (
    <Marker
      // Android applies `zIndex` only when it creates a marker.
      key={zIndex}
      identifier={id}
      coordinate={convertToLatLng({ lat, lng })}
      image={PIN_IMAGES[image]}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={label}
      tracksViewChanges={false}
      tappable={onPress !== undefined}
      stopPropagation
      onPress={() => onPress?.(id)}
    />
  );
});

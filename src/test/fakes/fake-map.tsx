import { Pressable, View } from "react-native";
import type { MapAdapterProps } from "@/adapters/map/map-adapter";

/**
 * Renders each pin as a button with the test id "map-pin". The other props are on the view with the test id "map",
 * so `fireEvent(map, "mapPress", position)` calls `onMapPress`.
 */
export function FakeMap({ pins, onPinPress, ...mapProps }: MapAdapterProps) {
  return (
    <View testID="map" {...mapProps}>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          testID="map-pin"
          role="button"
          aria-label={pin.label}
          position={{ lat: pin.lat, lng: pin.lng }}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </View>
  );
}

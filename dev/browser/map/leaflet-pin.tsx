import type { Map as LeafletMapInstance } from "leaflet";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import type { MapPin } from "@/adapters/map/map-adapter";
import { createPinMarker } from "./leaflet-layers";

interface Props extends MapPin {
  map: LeafletMapInstance;
  onPress?: (pinId: string) => void;
}

export function LeafletPin({ map, id, lat, lng, image, label, zIndex, onPress }: Props): ReactNode {
  const handlePress = useEffectEvent(() => onPress?.(id));
  const isInteractive = onPress !== undefined;

  useEffect(() => {
    const marker = createPinMarker({ id, lat, lng, image, label, zIndex }, isInteractive).addTo(map);
    marker.on("click keypress", () => handlePress());
    return () => {
      marker.remove();
    };
  }, [map, id, lat, lng, image, label, zIndex, isInteractive]);

  return null;
}

import type { Layer, Map as LeafletMapInstance } from "leaflet";
import { useEffect } from "react";

/** Keeps a layer for `value` on `map`, and replaces it when `value` changes. */
export function useLeafletLayer<Value>(
  map: LeafletMapInstance | null,
  value: Value | null,
  createLayer: (value: Value) => Layer,
): void {
  useEffect(() => {
    if (!map || !value) return;
    const layer = createLayer(value).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, value, createLayer]);
}

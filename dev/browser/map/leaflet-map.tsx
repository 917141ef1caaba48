import { map as createMap, type LeafletMouseEvent, type Map as LeafletMapInstance } from "leaflet";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import type { MapAdapterProps } from "@/adapters/map/map-adapter";
import { MAX_ZOOM } from "@/domain/map/camera";
import { createOverlayLayer, createStrokesLayer, createUserLayer } from "./leaflet-layers";
import { LeafletPin } from "./leaflet-pin";
import { LEAFLET_STYLES } from "./leaflet-styles";
import { useLeafletLayer } from "./useLeafletLayer";

/** Draws the overlay, lines and pins of the phone's map, with no base map under them. */
export function LeafletMap({
  initialCamera,
  camera,
  isCameraAnimated,
  padding,
  isInteractive,
  overlay,
  strokes,
  pins,
  userLocation,
  onPinPress,
  onMapPress,
  onGestureStart,
  onZoomChange,
}: MapAdapterProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMapInstance | null>(null);
  const handleGestureStart = useEffectEvent(() => onGestureStart?.());
  const handleZoomChange = useEffectEvent((zoom: number) => onZoomChange?.(zoom));
  const handleClick = useEffectEvent(({ latlng }: LeafletMouseEvent) =>
    onMapPress?.({ lat: latlng.lat, lng: latlng.wrap().lng }),
  );

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const newMap = createMap(container, {
      ...initialCamera,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      zoomAnimation: false,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      keyboard: false,
      dragging: isInteractive,
      touchZoom: isInteractive,
      scrollWheelZoom: isInteractive,
      doubleClickZoom: isInteractive,
    });
    newMap.on("click", (event) => handleClick(event));
    newMap.on("dragstart dblclick", () => handleGestureStart());
    newMap.on("moveend", () => handleZoomChange(newMap.getZoom()));
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientWidth > 0) newMap.invalidateSize();
    });
    resizeObserver.observe(container);
    setMap(newMap);
    return () => {
      resizeObserver.disconnect();
      newMap.remove();
    };
  }, [initialCamera, isInteractive]);

  const lat = camera?.center.lat;
  const lng = camera?.center.lng;
  const zoom = camera?.zoom;
  const centerOffsetY = (padding.bottom - padding.top) / 2;

  useEffect(() => {
    if (!map || lat === undefined || lng === undefined) return;
    const targetZoom = zoom ?? map.getZoom();
    const center = map.unproject(map.project({ lat, lng }, targetZoom).add([0, centerOffsetY]), targetZoom);
    map.setView(center, targetZoom, { animate: isCameraAnimated });
  }, [map, lat, lng, zoom, centerOffsetY, isCameraAnimated]);

  useLeafletLayer(map, overlay, createOverlayLayer);
  useLeafletLayer(map, strokes, createStrokesLayer);
  useLeafletLayer(map, userLocation, createUserLayer);

  return (
    <div
      ref={containerRef}
      data-testid="map"
      style={{ position: "absolute", inset: 0 }}
      onWheel={() => onGestureStart?.()}
    >
      <style href="leaflet" precedence="default">
        {LEAFLET_STYLES}
      </style>
      {map && pins.map((pin) => <LeafletPin key={pin.id} map={map} {...pin} onPress={onPinPress} />)}
    </div>
  );
}

import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, Overlay, Polyline, type MapPressEvent, type Region } from "react-native-maps";
import useLatestCallback from "use-latest-callback";
import { MAP_COLORS } from "@/constants/map-colors";
import { BASE_MAP_STYLES } from "@/constants/map-styles";
import { WORLD_SIZE } from "@/domain/map/camera";
import { USER_PIN_Z_INDEX, type MapAdapterProps } from "./map-adapter";
import { convertToLatLng, convertToPosition } from "./map-coordinates";
import { NativeMapPin } from "./native-map-pin";

export function NativeMap({
  initialCamera,
  camera,
  isCameraAnimated,
  padding,
  hasBaseMap,
  isDark,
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
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [width, setWidth] = useState(0);
  // The native view drops a camera command until then. `onMapLoaded` is unsuitable: it is never emitted offline.
  const canMoveCamera = isReady && width > 0;
  const lat = camera?.center.lat;
  const lng = camera?.center.lng;
  const zoom = camera?.zoom;

  useEffect(() => {
    if (!canMoveCamera || lat === undefined || lng === undefined) return;
    const target = { center: convertToLatLng({ lat, lng }), zoom };
    if (isCameraAnimated) mapRef.current?.animateCamera(target);
    else mapRef.current?.setCamera(target);
  }, [canMoveCamera, isCameraAnimated, lat, lng, zoom]);

  // A handler with a new identity would render every pin again.
  const handlePinPress = useLatestCallback((pinId: string) => onPinPress?.(pinId));

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== "marker-press") onMapPress?.(convertToPosition(nativeEvent.coordinate));
  }

  function reportZoom({ longitudeDelta }: Region): void {
    if (width > 0 && longitudeDelta > 0) onZoomChange?.(Math.log2((360 / longitudeDelta) * (width / WORLD_SIZE)));
  }

  return (
    <MapView
      ref={mapRef}
      provider="google"
      style={StyleSheet.absoluteFill}
      initialCamera={{ center: convertToLatLng(initialCamera.center), zoom: initialCamera.zoom, heading: 0, pitch: 0 }}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      paddingAdjustmentBehavior="never"
      mapType={hasBaseMap ? "standard" : "none"}
      customMapStyle={isDark ? BASE_MAP_STYLES.dark : BASE_MAP_STYLES.light}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsBuildings={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onPoiClick={({ nativeEvent }) => onMapPress?.(convertToPosition(nativeEvent.coordinate))}
      onRegionChangeStart={(_, { isGesture }) => {
        if (isGesture) onGestureStart?.();
      }}
      onRegionChangeComplete={reportZoom}
    >
      {overlay && (
        <Overlay
          key={overlay.imageUrl}
          image={{ uri: overlay.imageUrl }}
          bounds={[
            [overlay.neLat, overlay.neLng],
            [overlay.swLat, overlay.swLng],
          ]}
        />
      )}
      {strokes.map((stroke, index) => (
        <Polyline
          key={stroke.id}
          coordinates={stroke.path.map(convertToLatLng)}
          strokeColor={stroke.color}
          strokeWidth={stroke.width}
          lineCap="round"
          lineJoin="round"
          zIndex={index + 1}
        />
      ))}
      {pins.map((pin) => (
        <NativeMapPin key={pin.id} {...pin} onPress={onPinPress && handlePinPress} />
      ))}
      {userLocation && userLocation.accuracyM !== null && (
        <Circle
          center={convertToLatLng(userLocation)}
          radius={userLocation.accuracyM}
          fillColor={MAP_COLORS.userAccuracy}
          strokeColor={MAP_COLORS.userAccuracy}
          zIndex={strokes.length + 1}
        />
      )}
      {userLocation && <NativeMapPin {...userLocation} id="user" image="user" zIndex={USER_PIN_Z_INDEX} />}
    </MapView>
  );
}

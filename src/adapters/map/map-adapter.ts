import type { Position } from "@/domain/geo/position";
import type { CameraTarget, MapBounds, MapCamera, MapPadding } from "@/domain/map/camera";
import type { PinImageName } from "@/domain/map/pin-images";

/** The user's dot is above ordinary pins. A pin with a greater `zIndex` covers it. */
export const USER_PIN_Z_INDEX = 10;

export interface MapPin extends Position {
  id: string;
  image: PinImageName;
  /** For screen readers. */
  label: string;
  zIndex?: number;
}

export interface MapStroke {
  id: string;
  path: Position[];
  color: string;
  width: number;
}

export interface MapOverlay extends MapBounds {
  imageUrl: string;
}

export interface MapUserLocation extends Position {
  accuracyM: number | null;
  /** For screen readers. */
  label: string;
}

/** A north-up map that fills its parent and draws what it is given. Screens use it through `MapCanvas`. */
export interface MapAdapterProps {
  initialCamera: MapCamera;
  /** The camera moves whenever one of these values changes. Null leaves it where it is. */
  camera: CameraTarget | null;
  isCameraAnimated: boolean;
  padding: MapPadding;
  hasBaseMap: boolean;
  isDark: boolean;
  isInteractive: boolean;
  overlay: MapOverlay | null;
  /** In drawing order. */
  strokes: MapStroke[];
  pins: MapPin[];
  userLocation: MapUserLocation | null;
  onPinPress?: (pinId: string) => void;
  onMapPress?: (position: Position) => void;
  /** The user started to pan or zoom. */
  onGestureStart?: () => void;
  /** The camera came to rest. */
  onZoomChange?: (zoom: number) => void;
}

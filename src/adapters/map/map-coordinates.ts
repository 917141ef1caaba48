import type { LatLng } from "react-native-maps";
import type { Position } from "@/domain/geo/position";

export function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

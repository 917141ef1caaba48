import type { MapPin } from "@/adapters/map/map-adapter";
import { getNumberedPinImage } from "@/domain/map/pin-images";
import type { TripStop } from "@/domain/trip/trip";

export function createStopPins(stops: TripStop[], selectedStopId?: string): MapPin[] {
  return stops.map(({ id, name, lat, lng, order }) => {
    const isSelected = id === selectedStopId;
    return { id, lat, lng, label: name, image: getNumberedPinImage(order + 1, isSelected), zIndex: isSelected ? 1 : 0 };
  });
}

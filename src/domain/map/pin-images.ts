import type { PIN_IMAGES } from "@/assets/pins";

export type PinImageName = keyof typeof PIN_IMAGES;

// `npm run generate-pins` draws an image for each number up to these limits.
export const MAX_PIN_NUMBER = 30;
export const MAX_CLUSTER_COUNT = 9;

/** A pin with no number, or with one above `MAX_PIN_NUMBER`, shows headphones. */
export function getNumberedPinImage(number: number | null, isSelected = false): PinImageName {
  const baseName = isSelected ? "spot-selected" : "spot";
  const hasImage = number !== null && number >= 1 && number <= MAX_PIN_NUMBER;
  return hasImage ? (`${baseName}-${number}` as PinImageName) : baseName;
}

export function getClusterPinImage(spotCount: number): PinImageName {
  return spotCount <= MAX_CLUSTER_COUNT ? (`cluster-${spotCount}` as PinImageName) : "cluster";
}

import type { ImageRecord } from "../../publishing/catalog-records.ts";
import { getMediaUrl } from "./media-store.ts";

export function getImageUrls(image: ImageRecord): { imageUrl: string; thumbnailUrl: string } {
  return { imageUrl: getMediaUrl(image.imageFile), thumbnailUrl: getMediaUrl(image.thumbnailFile) };
}

/** The URL of a paid recording has no signature yet. */
export function getRecordingUrl(fileName: string, { isFree }: { isFree: boolean }): string {
  return getMediaUrl(fileName, isFree ? "public" : "private");
}

import type { Area } from "@/api/types";
import { useDownloads } from "./useDownloads";

/** The areas that work offline. */
export function useDownloadedAreas(): Area[] {
  return useDownloads().flatMap(({ area, installed }) => (installed ? [area] : []));
}

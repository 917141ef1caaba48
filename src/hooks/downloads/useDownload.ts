import type { Download } from "@/atoms/download-atoms";
import { useDownloads } from "./useDownloads";

export function useDownload(areaId: string): Download | null {
  return useDownloads().find((download) => download.areaId === areaId) ?? null;
}

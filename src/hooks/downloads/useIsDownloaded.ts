import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { downloadsAtom } from "@/atoms/download-atoms";

/** Whether the area works offline. That includes a stale download and one that is being updated. */
export function useIsDownloaded(areaId: string): boolean {
  const isDownloadedAtom = useMemo(
    () => atom((get) => get(downloadsAtom).some((download) => download.areaId === areaId && download.installed)),
    [areaId],
  );
  return useAtomValue(isDownloadedAtom);
}

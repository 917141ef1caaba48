import { atom } from "jotai";
import type { Area } from "@/api/types";
import type { DownloadState, InstalledPackage } from "@/domain/download/download-state";

export type Download = DownloadState & {
  areaId: string;
  area: Area;
  bytesTotal: number;
  /** What plays offline, and its version. It remains while an update is in progress or has failed. */
  installed: InstalledPackage | null;
  /** The installed package lacks the paid tracks. */
  isFreePartOnly: boolean;
};

/** In the order in which they were started. Progress does not change it. */
export const downloadsAtom = atom<Download[]>([]);

export const bytesDoneByAreaIdAtom = atom<Record<string, number>>({});

import type { Download } from "@/atoms/download-atoms";
import { getDownloadActionName, type DownloadActionName } from "@/domain/download/download-state";
import { useRunAction } from "../app/useRunAction";
import { useServices } from "../app/useServices";

const ACTION_ICONS = {
  pause: "pause",
  resume: "tray-arrow-down",
  retry: "refresh",
  update: "update",
  getRest: "tray-arrow-down",
} as const;

interface DownloadAction {
  name: DownloadActionName;
  icon: (typeof ACTION_ICONS)[DownloadActionName];
  performAction: () => void;
}

/** The main action in the download's current state, if it has one. */
export function useDownloadAction(download: Download): DownloadAction | null {
  const { downloads } = useServices();
  const runAction = useRunAction();
  const name = getDownloadActionName(download);
  if (!name) return null;

  const runCommand = name === "pause" ? downloads.pauseDownload : downloads.resumeDownload;
  return { name, icon: ACTION_ICONS[name], performAction: () => runAction(runCommand(download.areaId)) };
}

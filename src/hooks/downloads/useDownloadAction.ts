import type { Download } from "@/atoms/download-atoms";
import { useRunAction } from "../app/useRunAction";
import { useServices } from "../app/useServices";

const ACTION_ICONS = {
  pause: "pause",
  resume: "tray-arrow-down",
  retry: "refresh",
  update: "update",
  getRest: "tray-arrow-down",
} as const;

type ActionName = keyof typeof ACTION_ICONS;

interface DownloadAction {
  name: ActionName;
  icon: (typeof ACTION_ICONS)[ActionName];
  performAction: () => void;
}

function getActionName(download: Download): ActionName | null {
  switch (download.status) {
    case "queued":
      return download.waitReason === "paused" ? "resume" : "pause";
    case "downloading":
      return "pause";
    case "failed":
      return download.failure.reason === "removed" ? null : "retry";
    case "stale":
      return download.staleReason === "access" ? "getRest" : "update";
    case "done":
      return null;
  }
}

/** The main action in the download's current state, if it has one. */
export function useDownloadAction(download: Download): DownloadAction | null {
  const { downloads } = useServices();
  const runAction = useRunAction();
  const name = getActionName(download);
  if (!name) return null;

  const runCommand = name === "pause" ? downloads.pauseDownload : downloads.resumeDownload;
  return { name, icon: ACTION_ICONS[name], performAction: () => runAction(runCommand(download.areaId)) };
}

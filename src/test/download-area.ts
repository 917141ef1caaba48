import type { Area } from "@/api/types";
import { downloadsAtom, type Download } from "@/atoms/download-atoms";
import { getStateDetail } from "@/domain/download/download-state";
import type { Services } from "@/services/services";
import { waitForAtom } from "./wait-for-atom";

async function waitForDownload({ store }: Services, areaId: string, predicate: (download: Download) => boolean) {
  const isMatch = (download: Download) => download.areaId === areaId && predicate(download);
  const downloads = await waitForAtom(store, downloadsAtom, (value) => value.some(isMatch));
  return downloads.find(isMatch) as Download;
}

/** Resolves once the download is done, stale or failed. */
export function waitUntilFinished(services: Services, areaId = "le-rocher") {
  return waitForDownload(services, areaId, ({ status }) => status !== "queued" && status !== "downloading");
}

export function waitUntilInterrupted(services: Services, areaId = "le-rocher") {
  return waitForDownload(services, areaId, (download) => getStateDetail(download) === "connection");
}

/** Starts, resumes or updates the download, and resolves with its final state. */
export async function downloadArea(services: Services, area: Area) {
  await services.downloads.startDownload(area);
  return waitUntilFinished(services, area.id);
}

import { getStateDetail, type DownloadState } from "../download/download-state";

export type TripDownloadStatus = "missing" | "downloading" | "waiting" | "incomplete" | "ready";

interface TripDownloadParts {
  routeTransferStatus: "downloading" | "waiting" | "failed" | undefined;
  isRouteStored: boolean;
  isRouteStale: boolean;
  areaCount: number;
  /** One for each area of the trip that has a download. */
  areaDownloads: DownloadState[];
}

export function getTripDownloadStatus(parts: TripDownloadParts): TripDownloadStatus {
  const { routeTransferStatus, isRouteStored, isRouteStale, areaCount, areaDownloads } = parts;
  const areaStates = areaDownloads.map(getStateDetail);
  if (routeTransferStatus === "waiting" || areaStates.includes("connection")) return "waiting";

  const isAreaDownloading = areaStates.includes("downloading") || areaStates.includes("other-download");
  if (routeTransferStatus === "downloading" || (isRouteStored && isAreaDownloading)) return "downloading";

  const doneAreaCount = areaStates.filter((state) => state === "done").length;
  if (!isRouteStored && doneAreaCount === 0) return "missing";
  return isRouteStored && !isRouteStale && doneAreaCount === areaCount ? "ready" : "incomplete";
}

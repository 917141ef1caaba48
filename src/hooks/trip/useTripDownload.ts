import { useAtomValue } from "jotai";
import { routeDownloadsAtom, tripTransfersAtom, type TripTransfer } from "@/atoms/trip-atoms";
import { getTripDownloadStatus, type TripDownloadStatus } from "@/domain/trip/download-status";
import { getRouteStaleReason, type RouteDownload, type RouteStaleReason } from "@/domain/trip/route-download";
import { listAreaIds, type Trip } from "@/domain/trip/trip";
import { useDownloads } from "../downloads/useDownloads";
import { usePaidAccess } from "../membership/useAccess";
import { useSettings } from "../settings/useSettings";

interface TripDownload {
  status: TripDownloadStatus;
  areaIds: string[];
  /** The stories along the route that the user has not paid for. */
  lockedStoryCount: number;
  route: RouteDownload | undefined;
  staleReason: RouteStaleReason | null;
  transfer: TripTransfer | undefined;
}

/** Compares what the trip needs now with what is on the phone. */
export function useTripDownload(trip: Trip): TripDownload {
  const { language } = useSettings();
  const canPlayPaidStories = usePaidAccess(null) === "granted";
  const route = useAtomValue(routeDownloadsAtom).find(({ tripId }) => tripId === trip.id);
  const transfer = useAtomValue(tripTransfersAtom)[trip.id];
  const staleReason = route ? getRouteStaleReason(route, trip, { language, canPlayPaidStories }) : null;
  const areaIds = listAreaIds(trip.stops).filter((areaId) => !route?.removedAreaIds.includes(areaId));
  const areaDownloads = useDownloads().filter((download) => areaIds.includes(download.areaId));
  const status = getTripDownloadStatus({
    routeTransferStatus: transfer?.status,
    isRouteStored: route !== undefined,
    isRouteStale: staleReason !== null,
    areaCount: areaIds.length,
    areaDownloads,
  });

  const lockedStoryCount = route && !canPlayPaidStories ? route.lockedStoryCount : 0;
  return { status, areaIds, lockedStoryCount, route, staleReason, transfer };
}

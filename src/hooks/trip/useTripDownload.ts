import { useAtomValue } from "jotai";
import { routeDownloadsAtom, tripTransfersAtom, type TripTransfer } from "@/atoms/trip-atoms";
import { getStateDetail } from "@/domain/download/download-state";
import { getRouteStaleReason, type RouteDownload, type RouteStaleReason } from "@/domain/trip/route-download";
import { listAreaIds, type Trip } from "@/domain/trip/trip";
import { useDownloads } from "../downloads/useDownloads";
import { useAccess } from "../membership/useAccess";
import { useSettings } from "../settings/useSettings";

const PAID_STORY = { isFree: false, areaId: null };

interface TripDownload {
  status: "missing" | "downloading" | "waiting" | "incomplete" | "ready";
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
  const canPlayPaidStories = useAccess(PAID_STORY) === "granted";
  const route = useAtomValue(routeDownloadsAtom).find(({ tripId }) => tripId === trip.id);
  const transfer = useAtomValue(tripTransfersAtom)[trip.id];
  const staleReason = route ? getRouteStaleReason(route, trip, { language, canPlayPaidStories }) : null;
  const areaIds = listAreaIds(trip.stops).filter((areaId) => !route?.removedAreaIds.includes(areaId));
  const areaStates = useDownloads()
    .filter((download) => areaIds.includes(download.areaId))
    .map(getStateDetail);

  function getStatus(): TripDownload["status"] {
    if (transfer?.status === "waiting" || areaStates.includes("connection")) return "waiting";

    const isAreaDownloading = areaStates.includes("downloading") || areaStates.includes("other-download");
    if (transfer?.status === "downloading" || (route && isAreaDownloading)) return "downloading";

    const doneAreaCount = areaStates.filter((state) => state === "done").length;
    if (!route && doneAreaCount === 0) return "missing";
    return route && staleReason === null && doneAreaCount === areaIds.length ? "ready" : "incomplete";
  }

  const lockedStoryCount = route && !canPlayPaidStories ? route.lockedStoryCount : 0;
  return { status: getStatus(), areaIds, lockedStoryCount, route, staleReason, transfer };
}

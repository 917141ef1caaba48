import { hasErrorCode } from "@/api/errors";
import type { AreaSummary } from "@/api/types";
import { languageAtom } from "@/atoms/settings-atom";
import { routeDownloadsAtom, tripRecordsAtom, tripTransfersAtom, type TripTransfer } from "@/atoms/trip-atoms";
import type { Language } from "@/constants/languages";
import type { LegWithAreas } from "@/db/leg-repository";
import { createRouteDownloadRepository } from "@/db/route-download-repository";
import type { Position } from "@/domain/geo/position";
import { getDayPath, listLegEndpoints } from "@/domain/trip/legs";
import { listSceneryByLeg } from "@/domain/trip/scenery";
import { getDayStops, listAreaIds, listDayIndexes, type Trip } from "@/domain/trip/trip";
import { createSerialQueue } from "@/utils/serial-queue";
import type { CatalogService } from "../catalog/catalog-service";
import type { DownloadService } from "../downloads/download-service";
import type { DriveStoryService } from "../drive/drive-story-service";
import type { ServiceContext } from "../service-context";
import type { LegService } from "./leg-service";

/** The share of the progress bar that the legs take. Audio takes the rest. */
const LEG_PROGRESS_SHARE = 0.6;

export interface TripDownloadService {
  /**
   * Queues the trip's areas, then stores its legs, the introductions of its scenery and its stories. What is already
   * stored is skipped, so it also retries and updates. A failure is published in `tripTransfersAtom`.
   */
  downloadTrip: (trip: Trip) => Promise<void>;
  /** The areas stay: they are ordinary downloads, which other trips can share. */
  deleteRouteDownload: (tripId: string) => Promise<void>;
}

interface Dependencies {
  catalog: CatalogService;
  downloads: DownloadService;
  driveStories: DriveStoryService;
  legs: LegService;
}

interface TripRoute {
  dayPaths: Position[][];
  scenery: AreaSummary[];
}

function getOwnerKey(tripId: string): string {
  return `trip:${tripId}`;
}

export async function createTripDownloadService(
  { database, store, reportError }: ServiceContext,
  { catalog, downloads, driveStories, legs }: Dependencies,
): Promise<TripDownloadService> {
  const repository = createRouteDownloadRepository(database);
  const enqueueTask = createSerialQueue();

  function setTransfer(tripId: string, transfer: TripTransfer | undefined): void {
    store.set(tripTransfersAtom, (transfers) => ({ ...transfers, [tripId]: transfer }));
  }

  async function publishDownloads(): Promise<void> {
    store.set(routeDownloadsAtom, await repository.listDownloads());
  }

  /** Returns the ids of the areas that have left the catalog, which must not block the rest of the trip. */
  async function queueAreas(trip: Trip, language: Language): Promise<string[]> {
    const removedAreaIds: string[] = [];
    for (const areaId of listAreaIds(trip.stops)) {
      try {
        await downloads.startDownload(await catalog.getArea(areaId, language));
      } catch (error) {
        if (!hasErrorCode(error, "not_found")) throw error;
        removedAreaIds.push(areaId);
      }
    }
    return removedAreaIds;
  }

  async function storeLegs(trip: Trip, language: Language): Promise<TripRoute> {
    const route: TripRoute = { dayPaths: [], scenery: [] };
    const legCount = listLegEndpoints(trip.stops).length;
    let storedLegCount = 0;
    for (const dayIndex of listDayIndexes(trip)) {
      const dayStops = getDayStops(trip, dayIndex);
      const dayLegs: LegWithAreas[] = [];
      for (const endpoints of listLegEndpoints(dayStops)) {
        dayLegs.push(await legs.getLeg(endpoints, language));
        storedLegCount += 1;
        setTransfer(trip.id, { status: "downloading", fraction: (LEG_PROGRESS_SHARE * storedLegCount) / legCount });
      }
      if (dayLegs.length > 0) route.dayPaths.push(getDayPath(dayStops, dayLegs));
      route.scenery.push(...listSceneryByLeg(dayStops, dayLegs).flat());
    }
    return route;
  }

  async function storeTrip(trip: Trip): Promise<void> {
    const language = store.get(languageAtom);
    const ownerKey = getOwnerKey(trip.id);
    await repository.registerTrip(trip.id);
    const removedAreaIds = await queueAreas(trip, language);

    const { dayPaths, scenery } = await storeLegs(trip, language);
    const stories = await driveStories.storeStoriesAlongPaths(ownerKey, dayPaths);
    const intros = scenery.map((area) => ({
      trackId: area.introTrack.id,
      imageUrls: [area.coverUrl, area.thumbnailUrl],
    }));
    await downloads.storeTracks(ownerKey, intros, language);

    const storedStoryCount = stories.filter(driveStories.isStoryAccessible).length;
    await repository.writeDownload({
      tripId: trip.id,
      legKeys: listLegEndpoints(trip.stops).map(({ key }) => key),
      language,
      storedStoryCount,
      lockedStoryCount: stories.length - storedStoryCount,
      removedAreaIds,
    });
    await publishDownloads();
  }

  async function deleteRouteDownload(tripId: string): Promise<void> {
    await driveStories.releaseStories(getOwnerKey(tripId));
    await repository.deleteDownload(tripId);
    await publishDownloads();
  }

  async function deleteOrphanedDownloads(): Promise<void> {
    for (const tripId of await repository.listOrphanedTripIds()) await deleteRouteDownload(tripId);
  }

  await publishDownloads();
  store.sub(tripRecordsAtom, () => void enqueueTask(deleteOrphanedDownloads).catch(reportError));

  return {
    async downloadTrip(trip) {
      if (store.get(tripTransfersAtom)[trip.id]?.status === "downloading") return;
      setTransfer(trip.id, { status: "downloading", fraction: 0 });
      try {
        await enqueueTask(() => storeTrip(trip));
        setTransfer(trip.id, undefined);
      } catch (error) {
        reportError(error);
        setTransfer(trip.id, { status: "failed", error });
      }
    },
    deleteRouteDownload: (tripId) => enqueueTask(() => deleteRouteDownload(tripId)),
  };
}

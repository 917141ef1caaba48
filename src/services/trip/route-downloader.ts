import { hasErrorCode } from "@/api/errors";
import type { AreaSummary } from "@/api/types";
import { languageAtom } from "@/atoms/settings-atom";
import type { Language } from "@/constants/languages";
import type { LegWithAreas } from "@/db/leg-repository";
import { createRouteDownloadRepository } from "@/db/route-download-repository";
import type { Position } from "@/domain/geo/position";
import { getDayPath, getDayRouteStops, listLegEndpoints } from "@/domain/trip/legs";
import type { PendingRouteDownload, RouteDownload } from "@/domain/trip/route-download";
import { listSceneryByLeg } from "@/domain/trip/scenery";
import { listDayIndexes, type Trip } from "@/domain/trip/trip";
import type { CatalogService } from "../catalog/catalog-service";
import type { DownloadService } from "../downloads/download-service";
import type { DriveStoryService } from "../drive/drive-story-service";
import type { ServiceContext } from "../service-context";
import type { LegService } from "./leg-service";

/** The share of the progress bar that the legs take. Audio takes the rest. */
const LEG_PROGRESS_SHARE = 0.6;

type ProgressListener = (fraction: number) => void;

interface RouteDownloader {
  /** One attempt: queues the areas, then stores the legs, stories and scenery introductions that are missing. */
  storeRoute: (
    trip: Trip,
    pendingDownload: PendingRouteDownload,
    onProgress: ProgressListener,
  ) => Promise<RouteDownload>;
  releaseRoute: (tripId: string) => Promise<void>;
}

export interface RouteDownloaderDependencies {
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

export function createRouteDownloader(
  { database, store }: ServiceContext,
  { catalog, downloads, driveStories, legs }: RouteDownloaderDependencies,
): RouteDownloader {
  const repository = createRouteDownloadRepository(database);

  /** Returns the ids of the areas that have left the catalog, which must not block the rest of the trip. */
  async function queueAreas(pendingDownload: PendingRouteDownload, language: Language): Promise<string[]> {
    const removedAreaIds = [...pendingDownload.removedAreaIds];
    for (const [index, areaId] of pendingDownload.unqueuedAreaIds.entries()) {
      try {
        await downloads.startDownload(await catalog.getArea(areaId, language));
      } catch (error) {
        if (!hasErrorCode(error, "not_found")) throw error;
        removedAreaIds.push(areaId);
      }
      const unqueuedAreaIds = pendingDownload.unqueuedAreaIds.slice(index + 1);
      await repository.writePendingDownload({ ...pendingDownload, unqueuedAreaIds, removedAreaIds });
    }
    return removedAreaIds;
  }

  async function storeLegs(trip: Trip, language: Language, onProgress: ProgressListener): Promise<TripRoute> {
    const route: TripRoute = { dayPaths: [], scenery: [] };
    const legCount = listLegEndpoints(trip.stops).length;
    let storedLegCount = 0;
    for (const dayIndex of listDayIndexes(trip)) {
      const stops = getDayRouteStops(trip, dayIndex);
      const dayLegs: LegWithAreas[] = [];
      for (const endpoints of listLegEndpoints(stops)) {
        dayLegs.push(await legs.getLeg(endpoints, language));
        storedLegCount += 1;
        onProgress((LEG_PROGRESS_SHARE * storedLegCount) / legCount);
      }
      if (dayLegs.length > 0) route.dayPaths.push(getDayPath({ stops, legs: dayLegs }));
      route.scenery.push(...listSceneryByLeg(stops, dayLegs).flat());
    }
    return route;
  }

  return {
    async storeRoute(trip, pendingDownload, onProgress) {
      const language = store.get(languageAtom);
      const ownerKey = getOwnerKey(trip.id);
      const removedAreaIds = await queueAreas(pendingDownload, language);

      const { dayPaths, scenery } = await storeLegs(trip, language, onProgress);
      const stories = await driveStories.storeStoriesAlongPaths(ownerKey, dayPaths);
      const intros = scenery.map((area) => ({
        trackId: area.introTrack.id,
        imageUrls: [area.coverUrl, area.thumbnailUrl],
      }));
      await downloads.storeTracks(ownerKey, intros, language);

      const storedStoryCount = stories.filter(driveStories.isStoryAccessible).length;
      return {
        tripId: trip.id,
        legKeys: listLegEndpoints(trip.stops).map(({ key }) => key),
        language,
        storedStoryCount,
        lockedStoryCount: stories.length - storedStoryCount,
        removedAreaIds,
      };
    },
    releaseRoute: (tripId) => driveStories.releaseStories(getOwnerKey(tripId)),
  };
}

import { fetchDirections } from "@/api/directions";
import { fetchDriveStoryPage, type DriveStoryPage, type DriveStoryQuery } from "@/api/drive-stories";
import { hasErrorCode, NetworkError } from "@/api/errors";
import { languageAtom } from "@/atoms/settings-atom";
import { createStoredStoryRepository } from "@/db/stored-story-repository";
import type { DriveDestination } from "@/domain/drive/drive-session";
import { deduplicateStories, type DriveStory } from "@/domain/drive/drive-story";
import { encodeRouteSections } from "@/domain/drive/route-encoding";
import { getDistanceM } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import type { DownloadService } from "../downloads/download-service";
import type { EntitlementService } from "../membership/entitlement-service";
import type { ServiceContext } from "../service-context";

const MAX_PAGE_SIZE = 200;
const NEARBY_RADIUS_M = 50_000;

interface LibraryQuery {
  position: Position | null;
  category?: DriveStory["category"];
  cursor?: string;
}

export interface DriveStoryService {
  /** With a position, the stories within 50 km, nearest first. Without a network, the stored stories. */
  listStories: (query: LibraryQuery) => Promise<DriveStoryPage>;
  findNearbyStories: (position: Position) => Promise<DriveStory[]>;
  /** In driving order. */
  findStoriesToDestination: (from: Position, destination: DriveDestination) => Promise<DriveStory[]>;
  /** `stories` in the current language, without those that the catalog no longer has. */
  refetchStories: (stories: DriveStory[]) => Promise<DriveStory[]>;
  isStoryAccessible: (story: DriveStory) => boolean;
  /** Stores the stories along `paths`, and the audio of the accessible ones. */
  storeStoriesAlongPaths: (ownerKey: string, paths: Position[][]) => Promise<DriveStory[]>;
  storeStoryList: (ownerKey: string, stories: DriveStory[]) => Promise<void>;
  /** Adds the audio and the images of the accessible stories to those that `ownerKey` holds. */
  storeStoryMedia: (ownerKey: string, stories: DriveStory[]) => Promise<void>;
  listStoredStories: () => Promise<DriveStory[]>;
  releaseStories: (ownerKey: string) => Promise<void>;
}

export function createDriveStoryService(
  { api, database, store }: ServiceContext,
  { downloads, entitlement }: { downloads: DownloadService; entitlement: EntitlementService },
): DriveStoryService {
  const repository = createStoredStoryRepository(database);

  function fetchPage(query: DriveStoryQuery): Promise<DriveStoryPage> {
    return fetchDriveStoryPage(api, { ...query, language: store.get(languageAtom) });
  }

  async function fetchAllStories(query: DriveStoryQuery): Promise<DriveStory[]> {
    const { stories, nextCursor } = await fetchPage({ ...query, limit: MAX_PAGE_SIZE });
    return nextCursor === null ? stories : [...stories, ...(await fetchAllStories({ ...query, cursor: nextCursor }))];
  }

  async function fetchStoriesAlongPaths(paths: Position[][]): Promise<DriveStory[]> {
    const stories: DriveStory[] = [];
    for (const route of paths.flatMap(encodeRouteSections)) stories.push(...(await fetchAllStories({ route })));
    return deduplicateStories(stories);
  }

  /** Falls back to the straight line where the server has no road. */
  async function fetchDrivingPath(from: Position, to: Position): Promise<Position[]> {
    try {
      return (await fetchDirections(api, { from, to, mode: "drive", language: store.get(languageAtom) })).path;
    } catch (error) {
      if (hasErrorCode(error, "route_not_covered", "routing_unavailable")) return [from, to];
      throw error;
    }
  }

  async function listStoredStories(): Promise<DriveStory[]> {
    return deduplicateStories(await repository.listAllStories());
  }

  async function queryStoredStories({ position, category }: LibraryQuery): Promise<DriveStory[]> {
    const stories = (await listStoredStories()).filter((story) => !category || story.category === category);
    if (!position) return stories;
    return stories.sort(
      (first, second) => getDistanceM(position, first.anchor) - getDistanceM(position, second.anchor),
    );
  }

  function isStoryAccessible(story: DriveStory): boolean {
    return entitlement.getAccess({ isFree: story.track.isFree, areaId: null }) === "granted";
  }

  function storeStoryMedia(ownerKey: string, stories: DriveStory[]): Promise<void> {
    const tracks = stories
      .filter(isStoryAccessible)
      .map(({ audioId, imageUrl, thumbnailUrl }) => ({ trackId: audioId, imageUrls: [imageUrl, thumbnailUrl] }));
    return downloads.storeTracks(ownerKey, tracks, store.get(languageAtom));
  }

  return {
    async listStories(query) {
      const { position, category, cursor } = query;
      try {
        return await fetchPage({ lat: position?.lat, lng: position?.lng, category, cursor });
      } catch (error) {
        const stories = error instanceof NetworkError && !cursor ? await queryStoredStories(query) : [];
        if (stories.length === 0) throw error;
        return { stories, nextCursor: null };
      }
    },
    findNearbyStories: ({ lat, lng }) => fetchAllStories({ lat, lng, radiusM: NEARBY_RADIUS_M }),
    async findStoriesToDestination(from, destination) {
      const plannedPath = destination.path ?? [];
      const approachPath = await fetchDrivingPath(from, plannedPath[0] ?? destination);
      return fetchStoriesAlongPaths([approachPath, plannedPath]);
    },
    async refetchStories(stories) {
      const storyIds = new Set(stories.map((story) => story.id));
      const anchors = stories.map((story) => story.anchor);
      // The first anchor is repeated because a path needs two positions.
      const fetchedStories = await fetchStoriesAlongPaths([[...anchors.slice(0, 1), ...anchors]]);
      return fetchedStories.filter((story) => storyIds.has(story.id));
    },
    isStoryAccessible,
    async storeStoriesAlongPaths(ownerKey, paths) {
      const stories = await fetchStoriesAlongPaths(paths);
      await storeStoryMedia(ownerKey, stories);
      // The list is written last, so a stored list means that its audio is stored too.
      await repository.writeStories(ownerKey, stories);
      return stories;
    },
    storeStoryList: repository.writeStories,
    storeStoryMedia,
    listStoredStories,
    async releaseStories(ownerKey) {
      await Promise.all([repository.deleteStories(ownerKey), downloads.releaseTracks(ownerKey)]);
    },
  };
}

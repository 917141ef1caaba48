import { languageAtom } from "@/atoms/settings-atom";
import type { Language } from "@/constants/languages";
import type { DriveDestination } from "@/domain/drive/drive-session";
import { deduplicateStories, type DriveStory } from "@/domain/drive/drive-story";
import { createStoryIndex, type StoryIndex } from "@/domain/drive/story-index";
import { getDistanceM } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import type { ServiceContext } from "../service-context";
import type { DriveStoryService } from "./drive-story-service";
import { createTaskThrottle } from "./task-throttle";

export const DRIVE_OWNER_KEY = "drive";
/** Stories are fetched within 50 km, so at least 40 km of road ahead is always known. */
const REFETCH_DISTANCE_M = 10_000;

interface StoryFeed {
  getStoryIndex: () => StoryIndex;
  getRouteIndex: () => StoryIndex;
  hasNearbyResponse: () => boolean;
  /** Fetches whatever is out of date for this position, destination and narration language. */
  updateStories: (position: Position, destination: DriveDestination | null) => void;
  /** Downloads the audio of `stories`, so that they play where there is no signal. */
  prefetchStories: (stories: DriveStory[]) => void;
  /** Keeps a late response from being stored after the drive. */
  closeFeed: () => void;
}

interface StoryQuery {
  position: Position;
  destination: DriveDestination | null;
  language: Language;
}

function isNearbyQueryStale(lastQuery: StoryQuery | null, query: StoryQuery): boolean {
  if (lastQuery?.language !== query.language) return true;
  return getDistanceM(lastQuery.position, query.position) > REFETCH_DISTANCE_M;
}

/** A route from the car is requested again as the car moves, since the driver can take another road. */
function isRouteQueryStale(lastQuery: StoryQuery | null, query: StoryQuery): boolean {
  if (lastQuery?.language !== query.language || lastQuery.destination !== query.destination) return true;
  const isRoutedFromCar = query.destination !== null && query.destination.path === undefined;
  return isRoutedFromCar && isNearbyQueryStale(lastQuery, query);
}

/** The stories that one drive can play: the stored ones, those around the car and those along its route. */
export function createStoryFeed(context: ServiceContext, driveStories: DriveStoryService): StoryFeed {
  const { store, reportError } = context;
  const runNearbyTask = createTaskThrottle(context);
  const runRouteTask = createTaskThrottle(context);
  const runPrefetchTask = createTaskThrottle(context);
  const prefetchedLanguagesByStoryId = new Map<string, Language>();
  const storyLists: Record<"stored" | "route" | "nearby", DriveStory[]> = { stored: [], route: [], nearby: [] };
  let nearbyQuery: StoryQuery | null = null;
  let routeQuery: StoryQuery | null = null;
  let storyIndex = createStoryIndex([]);
  let routeIndex = createStoryIndex([]);
  let isClosed = false;

  function setStoryList(source: keyof typeof storyLists, stories: DriveStory[]): void {
    storyLists[source] = stories;
    storyIndex = createStoryIndex(
      deduplicateStories([...storyLists.stored, ...storyLists.route, ...storyLists.nearby]),
    );
    routeIndex = createStoryIndex(storyLists.route);
  }

  async function loadNearbyStories(query: StoryQuery): Promise<void> {
    setStoryList("nearby", await driveStories.findNearbyStories(query.position));
    nearbyQuery = query;
    // Stored for a restart of the process where there is no signal.
    if (!isClosed) await driveStories.storeStoryList(DRIVE_OWNER_KEY, storyLists.nearby);
  }

  async function loadRouteStories(query: StoryQuery): Promise<void> {
    const { position, destination } = query;
    // The previous destination's stories must lose their priority even if the request fails.
    if (destination !== routeQuery?.destination) {
      routeQuery = null;
      setStoryList("route", []);
    }
    if (destination) setStoryList("route", await driveStories.findStoriesToDestination(position, destination));
    routeQuery = query;
  }

  driveStories.listStoredStories().then((stories) => setStoryList("stored", stories), reportError);

  return {
    getStoryIndex: () => storyIndex,
    getRouteIndex: () => routeIndex,
    hasNearbyResponse: () => nearbyQuery !== null,
    updateStories(position, destination) {
      const query = { position, destination, language: store.get(languageAtom) };
      if (isNearbyQueryStale(nearbyQuery, query)) runNearbyTask(() => loadNearbyStories(query));
      if (isRouteQueryStale(routeQuery, query)) runRouteTask(() => loadRouteStories(query));
    },
    prefetchStories(stories) {
      const language = store.get(languageAtom);
      const missingStories = stories.filter((story) => prefetchedLanguagesByStoryId.get(story.id) !== language);
      if (missingStories.length === 0) return;
      runPrefetchTask(async () => {
        await driveStories.storeStoryMedia(DRIVE_OWNER_KEY, missingStories);
        for (const story of missingStories) prefetchedLanguagesByStoryId.set(story.id, language);
      });
    },
    closeFeed() {
      isClosed = true;
    },
  };
}

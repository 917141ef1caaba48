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
  getRouteStoryIds: () => ReadonlySet<string>;
  /** Fetches whatever is out of date for this position, destination and narration language. */
  updateStories: (position: Position, destination: DriveDestination | null) => void;
  /** Downloads the audio of `stories`, so that they play where there is no signal. */
  prefetchStories: (stories: DriveStory[]) => void;
  /** Keeps a late response from being stored after the drive. */
  closeFeed: () => void;
}

/** The stories that one drive can play: the stored ones, those around the car and those along its route. */
export function createStoryFeed(context: ServiceContext, driveStories: DriveStoryService): StoryFeed {
  const { store, reportError } = context;
  const runNearbyTask = createTaskThrottle(context);
  const runRouteTask = createTaskThrottle(context);
  const runPrefetchTask = createTaskThrottle(context);
  const prefetchedLanguagesByStoryId = new Map<string, Language>();
  const storyLists: Record<"stored" | "route" | "nearby", DriveStory[]> = { stored: [], route: [], nearby: [] };
  let nearbyQuery: { position: Position; language: Language } | null = null;
  let routeQuery: { destination: DriveDestination | null; language: Language } | null = null;
  let storyIndex = createStoryIndex([]);
  let routeStoryIds = new Set<string>();
  let isClosed = false;

  function setStoryList(source: keyof typeof storyLists, stories: DriveStory[]): void {
    storyLists[source] = stories;
    storyIndex = createStoryIndex(
      deduplicateStories([...storyLists.stored, ...storyLists.route, ...storyLists.nearby]),
    );
    routeStoryIds = new Set(storyLists.route.map((story) => story.id));
  }

  async function loadNearbyStories(position: Position, language: Language): Promise<void> {
    setStoryList("nearby", await driveStories.findNearbyStories(position));
    nearbyQuery = { position, language };
    // Stored for a restart of the process where there is no signal.
    if (!isClosed) await driveStories.storeStoryList(DRIVE_OWNER_KEY, storyLists.nearby);
  }

  async function loadRouteStories(
    from: Position,
    destination: DriveDestination | null,
    language: Language,
  ): Promise<void> {
    setStoryList("route", destination ? await driveStories.findStoriesToDestination(from, destination) : []);
    routeQuery = { destination, language };
  }

  driveStories.listStoredStories().then((stories) => setStoryList("stored", stories), reportError);

  return {
    getStoryIndex: () => storyIndex,
    getRouteStoryIds: () => routeStoryIds,
    updateStories(position, destination) {
      const language = store.get(languageAtom);
      if (nearbyQuery?.language !== language || getDistanceM(nearbyQuery.position, position) > REFETCH_DISTANCE_M) {
        runNearbyTask(() => loadNearbyStories(position, language));
      }
      if (routeQuery?.language !== language || routeQuery.destination !== destination) {
        runRouteTask(() => loadRouteStories(position, destination, language));
      }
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

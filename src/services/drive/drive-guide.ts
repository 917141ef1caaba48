import { isOnlineAtom } from "@/atoms/connectivity-atom";
import { driveStatusAtom, nextStoryAtom, storyRecordsAtom } from "@/atoms/drive-atoms";
import { latestFixAtom, locationIssueAtom } from "@/atoms/location-atoms";
import { playbackStatusAtom } from "@/atoms/playback-atoms";
import { getMotion, isDriveFixAccurate, type Motion } from "@/domain/drive/motion";
import { getDriveStatus } from "@/domain/drive/status";
import {
  findStoryChanges,
  findUpcomingStories,
  selectStoryToStart,
  type DriveSnapshot,
} from "@/domain/drive/story-trigger";
import type { LocationFix } from "@/domain/location/fix";
import { i18n } from "@/i18n/i18n";
import type { GuideSession } from "../guide-session/guide-session";
import { toStoryTrack } from "../playback/playable-tracks";
import type { PlaybackService } from "../playback/playback-service";
import type { ServiceContext } from "../service-context";
import type { DriveSessionStore } from "./drive-session-store";
import type { DriveStoryService } from "./drive-story-service";
import { createStoryFeed } from "./story-feed";

const LOOKAHEAD_STORY_COUNT = 5;
const ACTIVITY_SAVE_INTERVAL_MS = 5 * 60_000;

export interface DriveGuideDependencies {
  driveStories: DriveStoryService;
  guideSession: GuideSession;
  playback: PlaybackService;
}

export interface DriveGuide {
  handleFix: (fix: LocationFix) => void;
  updateStatus: () => void;
  closeGuide: () => void;
}

/** Turns the fixes of one drive into stories. */
export function createDriveGuide(
  context: ServiceContext,
  { driveStories, guideSession, playback }: DriveGuideDependencies,
  sessionStore: DriveSessionStore,
): DriveGuide {
  const { adapters, store } = context;
  const feed = createStoryFeed(context, driveStories);
  let previousFixes: LocationFix[] = [];
  let lastMotion: Motion | null = null;

  function getLastStoryEndedAtMs(): number | null {
    return sessionStore.getActiveSession()?.lastStoryEndedAtMs ?? null;
  }

  function getSnapshot(motion: Motion): DriveSnapshot {
    return {
      motion,
      storyIndex: feed.getStoryIndex(),
      records: store.get(storyRecordsAtom),
      routeStoryIds: feed.getRouteStoryIds(),
      isStoryAccessible: driveStories.isStoryAccessible,
      isPlaybackBusy: playback.isBusy(),
      lastStoryEndedAtMs: getLastStoryEndedAtMs(),
      nowMs: adapters.clock.getNowMs(),
    };
  }

  function getNotificationBody(): string {
    if (store.get(driveStatusAtom).kind === "paused") return i18n.t("notification.paused");
    const name = store.get(nextStoryAtom)?.story.title;
    return name === undefined ? i18n.t("notification.driving") : i18n.t("notification.next", { name });
  }

  function updateStatus(): void {
    const status = getDriveStatus({
      playbackStatus: store.get(playbackStatusAtom),
      locationIssue: store.get(locationIssueAtom),
      fix: store.get(latestFixAtom),
      speedMps: lastMotion?.speedMps ?? 0,
      lastStoryEndedAtMs: getLastStoryEndedAtMs(),
      hasNextStory: store.get(nextStoryAtom) !== null,
      isOnline: store.get(isOnlineAtom),
      nowMs: adapters.clock.getNowMs(),
    });
    store.set(driveStatusAtom, status);
    guideSession.setNotificationText({ title: i18n.t("notification.driveTitle"), body: getNotificationBody() });
  }

  function handleMotion(motion: Motion): void {
    lastMotion = motion;
    sessionStore.saveStoryRecords(findStoryChanges(getSnapshot(motion)));

    const story = selectStoryToStart(getSnapshot(motion));
    if (story) {
      sessionStore.saveStoryRecords([{ story, state: "starting" }]);
      playback.enqueueItem({ ...toStoryTrack(story), trigger: "drive" });
    }

    const upcomingStories = findUpcomingStories(getSnapshot(motion), LOOKAHEAD_STORY_COUNT);
    store.set(nextStoryAtom, upcomingStories[0] ?? null);
    feed.prefetchStories(upcomingStories.map((upcoming) => upcoming.story));
  }

  function handleAccurateFix(fix: LocationFix): void {
    const motion = getMotion(fix, previousFixes, lastMotion?.headingDeg ?? null);
    previousFixes = [fix, ...previousFixes.slice(0, 1)];
    if (motion) handleMotion(motion);
  }

  return {
    handleFix(fix) {
      const session = sessionStore.getActiveSession();
      if (!session) return;
      const nowMs = adapters.clock.getNowMs();
      if (nowMs - session.lastActiveAtMs >= ACTIVITY_SAVE_INTERVAL_MS)
        sessionStore.updateSession({ lastActiveAtMs: nowMs });

      feed.updateStories(fix, session.destination);
      if (isDriveFixAccurate(fix)) handleAccurateFix(fix);
      updateStatus();
    },
    updateStatus,
    closeGuide: feed.closeFeed,
  };
}

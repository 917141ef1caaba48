import { isOnlineAtom } from "@/atoms/connectivity-atom";
import { currentStoryAtom, driveStatusAtom, nextStoryAtom, storyRecordsAtom } from "@/atoms/drive-atoms";
import { latestFixAtom, locationIssueAtom } from "@/atoms/location-atoms";
import { playbackStatusAtom } from "@/atoms/playback-atoms";
import { ACTIVITY_SAVE_INTERVAL_MS } from "@/domain/drive/drive-session";
import { getMotion, isDriveFixAccurate, MAX_PREVIOUS_FIX_COUNT, type Motion } from "@/domain/drive/motion";
import { getDriveStatus, type NoStoryReason } from "@/domain/drive/status";
import { findStoryChanges, isDrivingSpeed, selectStoryToStart, type DriveSnapshot } from "@/domain/drive/story-trigger";
import { findUpcomingStories, hasLockedStoryAhead } from "@/domain/drive/upcoming-stories";
import type { LocationFix } from "@/domain/location/fix";
import { i18n } from "@/i18n/i18n";
import { getElapsedMs } from "@/utils/elapsed-time";
import type { GuideSession } from "../guide-session/guide-session";
import { toStoryTrack } from "../playback/playable-tracks";
import type { PlaybackService } from "../playback/playback-service";
import type { ServiceContext } from "../service-context";
import type { DriveSessionStore } from "./drive-session-store";
import type { DriveStoryService } from "./drive-story-service";
import { createStoryFeed } from "./story-feed";

const FAILURE_DISPLAY_DURATION_MS = 30_000;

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
  let noStoryReason: NoStoryReason | null = "loading";
  let failureShownAtMs: number | null = null;

  function getLastStoryEndedAtMs(): number | null {
    return sessionStore.getActiveSession()?.lastStoryEndedAtMs ?? null;
  }

  function getSnapshot(motion: Motion): DriveSnapshot {
    return {
      motion,
      storyIndex: feed.getStoryIndex(),
      records: store.get(storyRecordsAtom),
      routeIndex: feed.getRouteIndex(),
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
      noStoryReason,
      isOnline: store.get(isOnlineAtom),
      nowMs: adapters.clock.getNowMs(),
    });
    store.set(driveStatusAtom, status);
    guideSession.setNotificationText({ title: i18n.t("drive.title"), body: getNotificationBody() });
  }

  function triggerStories(motion: Motion): void {
    sessionStore.saveStoryRecords(findStoryChanges(getSnapshot(motion)));

    const story = selectStoryToStart(getSnapshot(motion));
    if (!story) return;
    sessionStore.saveStoryRecords([{ story, state: "starting" }]);
    playback.enqueueItem({ ...toStoryTrack(story), trigger: "drive" });
  }

  function getNoStoryReason(snapshot: DriveSnapshot): NoStoryReason {
    if (!feed.hasNearbyResponse()) return "loading";
    return hasLockedStoryAhead(snapshot) ? "locked" : "no-stories";
  }

  function updateUpcomingStories(snapshot: DriveSnapshot): void {
    const upcomingStories = findUpcomingStories(snapshot);
    noStoryReason = upcomingStories.length === 0 ? getNoStoryReason(snapshot) : null;
    store.set(nextStoryAtom, upcomingStories[0] ?? null);
    feed.prefetchStories(upcomingStories.map((upcoming) => upcoming.story));
  }

  function recordActivity(): void {
    const nowMs = adapters.clock.getNowMs();
    const lastActiveAtMs = sessionStore.getActiveSession()?.lastActiveAtMs ?? nowMs;
    if (getElapsedMs(lastActiveAtMs, nowMs) >= ACTIVITY_SAVE_INTERVAL_MS)
      sessionStore.updateSession({ lastActiveAtMs: nowMs });
  }

  function handleAccurateFix(fix: LocationFix): void {
    const motion = getMotion(fix, previousFixes, lastMotion);
    previousFixes = [fix, ...previousFixes].slice(0, MAX_PREVIOUS_FIX_COUNT);
    if (!motion) return;

    lastMotion = motion;
    if (isDrivingSpeed(motion.speedMps)) recordActivity();
    triggerStories(motion);
    updateUpcomingStories(getSnapshot(motion));
  }

  /** A driver cannot dismiss a failed story, which would hide the status until the next story starts. */
  function dismissExpiredFailure(): void {
    if (store.get(playbackStatusAtom) !== "failed" || !store.get(currentStoryAtom)) {
      failureShownAtMs = null;
      return;
    }
    const nowMs = adapters.clock.getNowMs();
    failureShownAtMs ??= nowMs;
    if (getElapsedMs(failureShownAtMs, nowMs) >= FAILURE_DISPLAY_DURATION_MS) playback.stopPlayback();
  }

  return {
    handleFix(fix) {
      const session = sessionStore.getActiveSession();
      if (!session) return;
      feed.updateStories(fix, session.destination);
      if (isDriveFixAccurate(fix)) handleAccurateFix(fix);
      dismissExpiredFailure();
      updateStatus();
    },
    updateStatus,
    closeGuide: feed.closeFeed,
  };
}

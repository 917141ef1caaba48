import uuid from "react-native-uuid";
import {
  currentStoryAtom,
  driveSessionAtom,
  driveSummaryAtom,
  nextStoryAtom,
  storyRecordsAtom,
} from "@/atoms/drive-atoms";
import { locationIssueAtom } from "@/atoms/location-atoms";
import { playbackStatusAtom } from "@/atoms/playback-atoms";
import {
  ACTIVITY_SAVE_INTERVAL_MS,
  hasDestination,
  isSummaryExpired,
  listStoriesInStates,
  type DriveDestination,
  type DriveSession,
} from "@/domain/drive/drive-session";
import { STATIONARY_TIMEOUT_MS } from "@/domain/location/movement";
import type { LocationService } from "../location/location-service";
import { toStoryTrack } from "../playback/playable-tracks";
import type { PlaybackEvent } from "../playback/playback-events";
import type { ServiceContext } from "../service-context";
import { createDriveGuide, type DriveGuide, type DriveGuideDependencies } from "./drive-guide";
import { createDriveSessionStore } from "./drive-session-store";
import { startRecordTranslation } from "./record-translation";
import { DRIVE_OWNER_KEY } from "./story-feed";

export interface DriveService {
  /**
   * During a drive, only changes the destination. Resumes an ended drive to the same destination whose summary has not
   * been dismissed. It starts even without location, and the status says why.
   */
  startDrive: (destination: DriveDestination | null) => Promise<void>;
  setDestination: (destination: DriveDestination | null) => void;
  stopDrive: () => void;
  /** Reopens the ended drive with its story records, so that no story repeats. */
  resumeDrive: () => void;
  replayLastStory: () => void;
  dismissSummary: () => void;
}

export async function createDriveService(
  context: ServiceContext,
  dependencies: DriveGuideDependencies & { location: LocationService },
): Promise<DriveService> {
  const { adapters, store, reportError } = context;
  const { clock } = adapters;
  const { driveStories, guideSession, location, playback } = dependencies;
  const sessionStore = await createDriveSessionStore(context);
  let guide: DriveGuide | null = null;

  /** The time parked after the last driving is not part of the drive. */
  function getEndTimeMs(): number {
    const lastActiveAtMs = sessionStore.getActiveSession()?.lastActiveAtMs ?? Infinity;
    return Math.min(clock.getNowMs(), lastActiveAtMs + ACTIVITY_SAVE_INTERVAL_MS);
  }

  function discardExpiredSummary(): void {
    const session = store.get(driveSessionAtom);
    if (session && isSummaryExpired(session, clock.getNowMs())) sessionStore.replaceSession(null);
  }

  function endSession(): void {
    guide?.closeGuide();
    guide = null;
    const unplayedStories = listStoriesInStates(store.get(storyRecordsAtom), ["pending", "starting"]);
    sessionStore.saveStoryRecords(unplayedStories.map((story) => ({ story, state: "missed" })));
    sessionStore.updateSession({ endedAtMs: getEndTimeMs() });
    store.set(nextStoryAtom, null);
    driveStories.releaseStories(DRIVE_OWNER_KEY).catch(reportError);
    discardExpiredSummary();
  }

  function startGuide(): void {
    guide = createDriveGuide(context, dependencies, sessionStore);
    guideSession.startSession({
      mode: "drive",
      handleFix: guide.handleFix,
      handleTick: guide.updateStatus,
      handleStop: endSession,
    });
    guide.updateStatus();
  }

  function startSession(destination: DriveDestination | null, resumedSession: DriveSession | null): void {
    // A paused track would keep every story from starting, and a failed one would hide the status.
    const playbackStatus = store.get(playbackStatusAtom);
    if (playbackStatus === "paused" || playbackStatus === "failed") playback.stopPlayback();

    const nowMs = clock.getNowMs();
    const elapsedMs = resumedSession ? (resumedSession.endedAtMs ?? nowMs) - resumedSession.startedAtMs : 0;
    const storyRecords = resumedSession ? [...store.get(storyRecordsAtom).values()] : [];
    const times = { startedAtMs: nowMs - elapsedMs, lastActiveAtMs: nowMs, endedAtMs: null, lastStoryEndedAtMs: null };
    sessionStore.replaceSession({ id: resumedSession?.id ?? uuid.v4(), destination, ...times });
    sessionStore.saveStoryRecords(storyRecords);
    const currentStory = store.get(currentStoryAtom);
    if (currentStory) sessionStore.saveStoryRecords([{ story: currentStory, state: "starting" }]);
    startGuide();
  }

  function restoreSession(): void {
    const session = sessionStore.getActiveSession();
    if (!session) return;
    if (clock.getNowMs() - session.lastActiveAtMs < STATIONARY_TIMEOUT_MS) startGuide();
    else endSession();
  }

  function handlePlaybackEvent(event: PlaybackEvent): void {
    const { subject } = event.item;
    if (!guide || subject.kind !== "story") return;
    const { story } = subject;

    if (event.type === "started" || event.hasStarted) {
      sessionStore.saveStoryRecords([{ story, state: "played" }]);
      // Also set at the start, so that a cooldown follows a story during which the process died.
      sessionStore.updateSession({ lastStoryEndedAtMs: clock.getNowMs() });
    } else if (store.get(storyRecordsAtom).get(story.id)?.state === "starting") {
      sessionStore.saveStoryRecords([{ story, state: "aborted" }]);
    }
  }

  discardExpiredSummary();
  restoreSession();
  startRecordTranslation(context, driveStories, sessionStore);
  playback.subscribe(handlePlaybackEvent);
  adapters.appState.subscribe(discardExpiredSummary);
  store.sub(playbackStatusAtom, () => guide?.updateStatus());
  store.sub(locationIssueAtom, () => guide?.updateStatus());

  return {
    async startDrive(destination) {
      const lastSession = store.get(driveSessionAtom);
      if (guide) sessionStore.updateSession({ destination });
      else startSession(destination, lastSession && hasDestination(lastSession, destination) ? lastSession : null);
      if (store.get(locationIssueAtom) === "permission-needed") await location.resolveLocationIssue();
    },
    setDestination: (destination) => sessionStore.updateSession({ destination }),
    stopDrive() {
      if (!guide) return;
      if (store.get(currentStoryAtom)) playback.stopPlayback();
      guideSession.stopSession();
      endSession();
    },
    resumeDrive() {
      const lastSession = store.get(driveSessionAtom);
      if (lastSession && !guide) startSession(lastSession.destination, lastSession);
    },
    replayLastStory() {
      const story = store.get(driveSummaryAtom).playedStories.at(-1);
      if (story) playback.playTrack(toStoryTrack(story));
    },
    dismissSummary() {
      if (!guide) sessionStore.replaceSession(null);
    },
  };
}

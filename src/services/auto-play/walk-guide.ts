import { languageAtom } from "@/atoms/settings-atom";
import { resumableVisitAtom, visitsAtom, type ResumableVisit } from "@/atoms/visit-atoms";
import { createDocumentRepository } from "@/db/document-repository";
import type { CatalogService } from "../catalog/catalog-service";
import type { GuideSession } from "../guide-session/guide-session";
import type { ServiceContext } from "../service-context";
import { createAreaTracker, type AreaTracker, type AreaTrackerDependencies } from "./area-tracker";
import { getNotificationBody } from "./notification-body";

export interface WalkGuideDependencies extends AreaTrackerDependencies {
  catalog: CatalogService;
  guideSession: GuideSession;
}

interface WalkGuide {
  getRunningAreaId: () => string | null;
  /** For the running area, only replaces its content and its route. */
  startGuide: (tracker: AreaTracker) => void;
  stopGuide: () => void;
  /** Makes the tracker's visit resumable while auto-play does not run, as when location is refused. */
  recordManualVisit: (tracker: AreaTracker) => void;
}

/** Runs auto-play for one area, with or without a screen, until its visit ends. */
export async function createWalkGuide(
  context: ServiceContext,
  dependencies: WalkGuideDependencies,
  onInterrupt: () => void,
): Promise<WalkGuide> {
  const { database, store, reportError } = context;
  const { catalog, guideSession, visits } = dependencies;
  const repository = createDocumentRepository<ResumableVisit | null>(database, "resumable-visit");
  let runningTracker: AreaTracker | null = null;
  /** The area that the running one replaced, such as the old town around a museum. */
  let suspendedTracker: AreaTracker | null = null;

  function saveResumableVisit(tracker: AreaTracker | null): void {
    const resumableVisit = tracker && {
      areaId: tracker.area.id,
      areaName: tracker.area.name,
      areaType: tracker.area.type,
      routeId: tracker.routeId,
    };
    store.set(resumableVisitAtom, resumableVisit);
    repository.writeDocument(resumableVisit).catch(reportError);
  }

  function setRunningTracker(tracker: AreaTracker | null): void {
    runningTracker = tracker;
    saveResumableVisit(tracker);
  }

  function stopGuide(): void {
    if (runningTracker) guideSession.stopSession();
    setRunningTracker(null);
  }

  /** Does nothing unless the user is at the suspended area and its visit is still in progress. */
  function resumeSuspendedArea(): void {
    if (!suspendedTracker?.isUserAtArea() || !visits.hasVisit(suspendedTracker.area.id)) return;
    setRunningTracker(suspendedTracker);
    suspendedTracker = null;
  }

  function stopGuideIfVisitEnded(): void {
    if (runningTracker && !visits.hasVisit(runningTracker.area.id)) resumeSuspendedArea();
    const resumableVisit = store.get(resumableVisitAtom);
    if (resumableVisit && !visits.hasVisit(resumableVisit.areaId)) stopGuide();
  }

  function updateNotification(): void {
    if (!runningTracker) return;
    const body = getNotificationBody(runningTracker.getStatus(null));
    guideSession.setNotificationText({ title: runningTracker.area.name, body });
  }

  function handleFix(): void {
    visits.removeEndedVisits();
    runningTracker?.updatePresence();
    suspendedTracker?.updatePresence();
    if (runningTracker?.isUserOutside() && !runningTracker.isUserAtArea()) resumeSuspendedArea();
    runningTracker?.triggerSpots();
    updateNotification();
  }

  function handleTick(): void {
    visits.removeEndedVisits();
    updateNotification();
  }

  function handleStop(): void {
    setRunningTracker(null);
    onInterrupt();
  }

  async function applyLanguage(): Promise<void> {
    const tracker = runningTracker;
    if (!tracker) return;
    const area = await catalog.getArea(tracker.area.id, store.get(languageAtom));
    if (tracker === runningTracker) setRunningTracker(createAreaTracker(context, dependencies, area, tracker.routeId));
  }

  store.set(resumableVisitAtom, await repository.readDocument());
  stopGuideIfVisitEnded();
  store.sub(visitsAtom, stopGuideIfVisitEnded);
  store.sub(languageAtom, () => void applyLanguage().catch(reportError));

  return {
    getRunningAreaId: () => runningTracker?.area.id ?? null,
    startGuide(tracker) {
      const previousTracker = runningTracker;
      visits.saveVisit(tracker.area.id, visits.getVisit(tracker.area.id));
      setRunningTracker(tracker);
      if (!previousTracker) guideSession.startSession({ mode: "walk", handleFix, handleTick, handleStop });
      if (previousTracker?.area.id === tracker.area.id) return;
      suspendedTracker = previousTracker;
      handleFix();
    },
    stopGuide,
    recordManualVisit(tracker) {
      const isUserPresent = store.get(visitsAtom)[tracker.area.id]?.outsideSinceMs === null && !tracker.isUserOutside();
      if (!runningTracker && isUserPresent) saveResumableVisit(tracker);
    },
  };
}

import uuid from "react-native-uuid";
import { currentTrackAtom, queueAtom } from "@/atoms/playback-atoms";
import { languageAtom } from "@/atoms/settings-atom";
import { visitsAtom } from "@/atoms/visit-atoms";
import { createDocumentRepository } from "@/db/document-repository";
import {
  createVisit,
  hasVisitEnded,
  isSpotConsumed,
  recordPresence,
  setSpotState,
  type SpotState,
  type Visit,
} from "@/domain/auto-play/visit";
import { isFixOutsideBoundary } from "@/domain/catalog/area-presence";
import type { CatalogService } from "../catalog/catalog-service";
import type { LocationService } from "../location/location-service";
import type { PlaybackEvent } from "../playback/playback-events";
import type { PlaybackService } from "../playback/playback-service";
import type { ServiceContext } from "../service-context";

export interface VisitService {
  /** The area's visit in progress, or a new one that is not stored yet. */
  getVisit: (areaId: string) => Visit;
  hasVisit: (areaId: string) => boolean;
  saveVisit: (areaId: string, visit: Visit) => void;
  removeEndedVisits: () => void;
  removeAllVisits: () => void;
  /** A spot that is marked as played also leaves the queue. */
  setSpotPlayed: (areaId: string, spotId: string, isPlayed: boolean) => void;
  /** Replaces the visit with an empty one, and stops the area's narration. */
  clearVisit: (areaId: string) => void;
}

/** The state that `event` gives to its spot, if any. */
function getSpotState(event: PlaybackEvent): SpotState | null {
  if (event.type === "started") return "played";
  if (event.hasStarted) return null;
  if (event.outcome === "skipped") return "skipped";
  return event.outcome === "failed" || event.item.trigger === "proximity" ? "missed" : null;
}

export async function createVisitService(
  { adapters: { appState, clock }, database, store, reportError }: ServiceContext,
  { catalog, location, playback }: { catalog: CatalogService; location: LocationService; playback: PlaybackService },
): Promise<VisitService> {
  const repository = createDocumentRepository<Record<string, Visit>>(database, "visits");

  function saveVisits(visits: Record<string, Visit>): void {
    store.set(visitsAtom, visits);
    repository.writeDocument(visits).catch(reportError);
  }

  function saveVisit(areaId: string, visit: Visit): void {
    const visits = store.get(visitsAtom);
    if (visits[areaId] !== visit) saveVisits({ ...visits, [areaId]: visit });
  }

  function removeEndedVisits(): void {
    const entries = Object.entries(store.get(visitsAtom));
    const openEntries = entries.filter(([, visit]) => !hasVisitEnded(visit, clock.getNowMs()));
    if (openEntries.length < entries.length) saveVisits(Object.fromEntries(openEntries));
  }

  function getVisit(areaId: string): Visit {
    const visit = store.get(visitsAtom)[areaId];
    return visit && !hasVisitEnded(visit, clock.getNowMs()) ? visit : createVisit(uuid.v4(), clock.getNowMs());
  }

  /** Lets a visit end when its spots are only previewed from elsewhere, so that they still play on arrival. */
  async function verifyPresence(areaId: string): Promise<void> {
    const fix = await location.getCurrentFix();
    if (!fix) return;
    const { boundary } = await catalog.getArea(areaId, store.get(languageAtom));
    if (!isFixOutsideBoundary(fix, boundary)) return;
    saveVisit(areaId, recordPresence(getVisit(areaId), false, clock.getNowMs()));
  }

  function saveSpotState(areaId: string, spotId: string, state: SpotState | undefined): void {
    const visit = getVisit(areaId);
    const wasUserPresent = visit === store.get(visitsAtom)[areaId] && visit.outsideSinceMs === null;
    saveVisit(areaId, setSpotState(visit, spotId, state, clock.getNowMs()));
    if (!wasUserPresent) verifyPresence(areaId).catch(reportError);
  }

  function removeQueuedSpot(areaId: string, spotId: string): void {
    for (const { areaId: itemAreaId, subject, track } of store.get(queueAtom)) {
      const isMatch = itemAreaId === areaId && subject.kind === "spot" && subject.spotId === spotId;
      if (isMatch) playback.removeFromQueue(track.id);
    }
  }

  async function markTrackPlayed(areaId: string, trackId: string): Promise<void> {
    const { spots } = await catalog.getArea(areaId, store.get(languageAtom));
    const spot = spots.find(({ audioId }) => audioId === trackId);
    if (spot) saveSpotState(areaId, spot.id, "played");
  }

  function recordSpotState(event: PlaybackEvent): void {
    const { areaId, subject, track } = event.item;
    const state = getSpotState(event);
    if (areaId === null || state === null) return;
    if (subject.kind === "history-spot" && state === "played") markTrackPlayed(areaId, track.id).catch(reportError);
    if (subject.kind !== "spot") return;
    if (state !== "played" && isSpotConsumed(getVisit(areaId).spotStates, subject.spotId)) return;
    saveSpotState(areaId, subject.spotId, state);
  }

  function recordActiveSpot(event: PlaybackEvent): void {
    const { areaId, subject } = event.item;
    if (areaId === null || subject.kind !== "spot") return;
    const visit = getVisit(areaId);
    if (event.type === "started") saveVisit(areaId, { ...visit, activeSpotId: subject.spotId });
    else if (visit.activeSpotId === subject.spotId) saveVisit(areaId, { ...visit, activeSpotId: null });
  }

  store.set(visitsAtom, (await repository.readDocument()) ?? {});
  removeEndedVisits();
  appState.subscribe(removeEndedVisits);
  playback.subscribe(recordSpotState);
  playback.subscribe(recordActiveSpot);

  return {
    getVisit,
    hasVisit: (areaId) => areaId in store.get(visitsAtom),
    saveVisit,
    removeEndedVisits,
    removeAllVisits: () => saveVisits({}),
    setSpotPlayed(areaId, spotId, isPlayed) {
      saveSpotState(areaId, spotId, isPlayed ? "played" : undefined);
      if (isPlayed) removeQueuedSpot(areaId, spotId);
    },
    clearVisit(areaId) {
      if (store.get(currentTrackAtom)?.areaId === areaId) playback.stopPlayback();
      saveVisit(areaId, createVisit(uuid.v4(), clock.getNowMs()));
    },
  };
}

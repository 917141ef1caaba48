import { useEffect, useState } from "react";
import type { Area, Facility, Spot } from "@/api/types";
import { latestFixAtom } from "@/atoms/location-atoms";
import type { FacilityKind } from "@/constants/facilities";
import {
  getFitFocus,
  getWalkingZoom,
  interruptCameraMode,
  isOnAreaMap,
  resumeCameraMode,
  type CameraMode,
} from "@/domain/map/guide-focus";
import { useAndroidBack } from "../app/useAndroidBack";
import { useServices } from "../app/useServices";

export interface GuideMapState {
  /** The id of a spot or a facility. */
  selectedId: string | null;
  filter: FacilityKind | null;
  isListOpen: boolean;
  cameraMode: CameraMode;
  selectPlace: (placeId: string, options?: { shouldKeepZoom: boolean }) => void;
  clearSelection: () => void;
  applyFilter: (filter: FacilityKind | null) => void;
  setIsListOpen: (isListOpen: boolean) => void;
  setCameraMode: (cameraMode: CameraMode) => void;
  /** Navigates to the nearest of `destinations`. */
  startNavigation: (destinations: (Spot | Facility)[]) => void;
  endNavigation: () => void;
}

const AUTOMATIC_CAMERA: CameraMode = { type: "automatic" };

function matchesFilter(place: Spot | Facility, filter: FacilityKind | null): boolean {
  return filter === null || ("kind" in place && place.kind === filter);
}

/** What the user has selected on the Guide Map, and the actions that the map, the sheet and the list share. */
export function useGuideMap(area: Area, linkedSpotId: string | undefined): GuideMapState {
  const { store, walking } = useServices();
  const [handledLinkedSpotId, setHandledLinkedSpotId] = useState<string>();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [filter, setFilter] = useState<FacilityKind | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const [cameraMode, setCameraMode] = useState(AUTOMATIC_CAMERA);

  function selectPlace(placeId: string, { shouldKeepZoom = false } = {}): void {
    const place = [...area.spots, ...area.facilities].find(({ id }) => id === placeId);
    if (!place) return;
    const zoom = shouldKeepZoom ? undefined : getWalkingZoom(area);
    setSelectedId(placeId);
    setIsListOpen(false);
    setCameraMode((mode) => interruptCameraMode(mode, { type: "center", position: place, zoom }));
    if (!matchesFilter(place, filter)) setFilter(null);
  }

  function clearSelection(): void {
    setSelectedId(null);
    setIsListOpen(false);
    setCameraMode(resumeCameraMode);
  }

  // A link opens the screen at a spot, and the Player can return to it with another.
  if (linkedSpotId !== handledLinkedSpotId) {
    setHandledLinkedSpotId(linkedSpotId);
    if (linkedSpotId !== undefined) selectPlace(linkedSpotId);
  }

  useEffect(() => walking.preloadPaths(area), [walking, area]);
  useEffect(() => () => walking.stopNavigation(), [walking]);
  useAndroidBack(isListOpen || selectedId !== null ? clearSelection : null);

  function applyFilter(kind: FacilityKind | null): void {
    const fix = store.get(latestFixAtom);
    const facilities = area.facilities.filter((facility) => facility.kind === kind);
    const positions = fix && isOnAreaMap(area, fix) ? [fix, ...facilities] : facilities;
    setFilter(kind);
    setSelectedId(null);
    setCameraMode(kind ? { type: "manual", focus: getFitFocus(area, positions) } : AUTOMATIC_CAMERA);
  }

  function startNavigation(destinations: (Spot | Facility)[]): void {
    walking.startNavigation(area, destinations);
    clearSelection();
    setCameraMode(AUTOMATIC_CAMERA);
    if (!destinations.every((place) => matchesFilter(place, filter))) setFilter(null);
  }

  function endNavigation(): void {
    walking.stopNavigation();
    applyFilter(null);
  }

  return {
    selectedId,
    filter,
    isListOpen,
    cameraMode,
    selectPlace,
    clearSelection,
    applyFilter,
    setIsListOpen,
    setCameraMode,
    startNavigation,
    endNavigation,
  };
}

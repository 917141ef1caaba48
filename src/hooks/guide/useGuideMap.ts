import { useEffect, useState } from "react";
import type { Area, Facility, Spot } from "@/api/types";
import { latestFixAtom } from "@/atoms/location-atoms";
import type { FacilityKind } from "@/constants/facilities";
import { getCloseUpFocus, getFitFocus, isOnAreaMap, type CameraMode } from "@/domain/map/guide-focus";
import { useAndroidBack } from "../app/useAndroidBack";
import { useServices } from "../app/useServices";

export interface GuideMapState {
  /** The id of a spot or a facility. */
  selectedId: string | null;
  filter: FacilityKind | null;
  isListOpen: boolean;
  cameraMode: CameraMode;
  selectPlace: (placeId: string) => void;
  clearSelection: () => void;
  applyFilter: (filter: FacilityKind | null) => void;
  setIsListOpen: (isListOpen: boolean) => void;
  setCameraMode: (cameraMode: CameraMode) => void;
  /** Navigates to the nearest of `destinations`. */
  startNavigation: (destinations: (Spot | Facility)[]) => void;
  endNavigation: () => void;
}

const AUTOMATIC_CAMERA: CameraMode = { type: "automatic" };

function getPlaceCameraMode(area: Area, placeId: string | undefined): CameraMode {
  const place = [...area.spots, ...area.facilities].find(({ id }) => id === placeId);
  return place ? { type: "manual", focus: getCloseUpFocus(area, place) } : AUTOMATIC_CAMERA;
}

/** What the user has selected on the Guide Map, and the actions that the map, the sheet and the list share. */
export function useGuideMap(area: Area, linkedSpotId: string | undefined): GuideMapState {
  const { store, walking } = useServices();
  const [previousLinkedSpotId, setPreviousLinkedSpotId] = useState(linkedSpotId);
  const [selectedId, setSelectedId] = useState(linkedSpotId ?? null);
  const [filter, setFilter] = useState<FacilityKind | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const [cameraMode, setCameraMode] = useState(getPlaceCameraMode(area, linkedSpotId));

  function clearSelection(): void {
    setSelectedId(null);
    setIsListOpen(false);
  }

  useEffect(() => walking.preloadPaths(area), [walking, area]);
  useEffect(() => () => walking.stopNavigation(), [walking]);
  useAndroidBack(isListOpen || selectedId !== null ? clearSelection : null);

  function selectPlace(placeId: string): void {
    setSelectedId(placeId);
    setIsListOpen(false);
    setCameraMode(getPlaceCameraMode(area, placeId));
    if (area.spots.some(({ id }) => id === placeId)) setFilter(null);
  }

  // The Player can return here with another spot.
  if (linkedSpotId !== undefined && linkedSpotId !== previousLinkedSpotId) {
    setPreviousLinkedSpotId(linkedSpotId);
    selectPlace(linkedSpotId);
  }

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
    const isHiddenByFilter = destinations.some((place) => !("kind" in place) || place.kind !== filter);
    if (isHiddenByFilter) setFilter(null);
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

import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area, Route } from "@/api/types";
import { currentTrackAtom } from "@/atoms/playback-atoms";
import { walkingDestinationIdAtom } from "@/atoms/walking-atoms";
import { MAX_ZOOM, type MapPadding } from "@/domain/map/camera";
import { getWalkingZoom } from "@/domain/map/guide-focus";
import { layoutPins } from "@/domain/map/pin-layout";
import type { GuideMapState } from "@/hooks/guide/useGuideMap";
import type { GuideSpot } from "@/hooks/guide/useGuideSpots";
import { usePaidAccess } from "@/hooks/membership/useAccess";
import { useSpotStates } from "@/hooks/visit/useSpotStates";
import { createGuidePins } from "./guide-pins";
import { TrackingMap } from "./tracking-map";

/** Pins are laid out again only when the zoom crosses a multiple of this. */
const LAYOUT_ZOOM_STEP = 0.25;
const CLUSTER_ZOOM_INCREMENT = 2;

interface Props {
  area: Area;
  route: Route | undefined;
  spots: GuideSpot[];
  state: GuideMapState;
  padding: MapPadding;
}

/** Lays out the pins. It reads no fix, so a fix computes none of this again. */
export function GuideMapView({ area, route, spots, state, padding }: Props): ReactNode {
  const { t } = useTranslation();
  const { selectedId, filter, cameraMode, selectPlace, clearSelection, setCameraMode } = state;
  const [zoom, setZoom] = useState(getWalkingZoom(area));
  const destinationId = useAtomValue(walkingDestinationIdAtom);
  const playingSubject = useAtomValue(currentTrackAtom)?.subject;
  const spotStates = useSpotStates(area.id);
  const isAreaLocked = usePaidAccess(area.id) === "locked";
  const highlightedIds = [selectedId, destinationId, playingSubject?.kind === "spot" ? playingSubject.spotId : null];
  const layout = layoutPins(spots, area.facilities, { zoom, filter, highlightedIds });

  function handlePinPress(pinId: string): void {
    const cluster = layout.clusters.find(({ id }) => id === pinId);
    if (!cluster) {
      selectPlace(pinId, { shouldKeepZoom: true });
      return;
    }
    const maxZoom = Math.min(MAX_ZOOM, Math.max(getWalkingZoom(area), zoom + CLUSTER_ZOOM_INCREMENT));
    setCameraMode({ type: "manual", focus: { type: "fit", positions: cluster.spots, maxZoom } });
  }

  return (
    <TrackingMap
      area={area}
      route={route}
      pins={createGuidePins(t, layout, { highlightedIds, spotStates, isAreaLocked, isFiltered: filter !== null })}
      padding={padding}
      cameraMode={cameraMode}
      onCameraModeChange={setCameraMode}
      onPinPress={handlePinPress}
      onMapPress={clearSelection}
      onZoomChange={(newZoom) => setZoom(Math.round(newZoom / LAYOUT_ZOOM_STEP) * LAYOUT_ZOOM_STEP)}
    />
  );
}

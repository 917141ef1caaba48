import { useMemo } from "react";
import type { Area, Route, Spot } from "@/api/types";
import { numberSpots } from "@/domain/map/spot-numbers";
import type { PlayableTrack } from "@/domain/playback/playable-track";
import { toSpotTrack } from "@/services/playback/playable-tracks";

export interface GuideSpot extends Spot {
  /** Null for a spot that the active route omits. */
  number: number | null;
  playable: PlayableTrack;
}

/** The area's spots in walking order. They hold no visit state, so a change to one spot renders no other row. */
export function useGuideSpots(area: Area, route: Route | undefined): GuideSpot[] {
  return useMemo(
    () => numberSpots(area.spots, route).map((spot) => ({ ...spot, playable: toSpotTrack(area, spot) })),
    [area, route],
  );
}

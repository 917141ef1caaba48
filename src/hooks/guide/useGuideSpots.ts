import type { Area, Route, Spot } from "@/api/types";
import { numberSpots } from "@/domain/map/spot-numbers";
import type { PlayableTrack } from "@/domain/playback/playable-track";
import { toSpotTrack } from "@/services/playback/playable-tracks";
import { useGetAccess } from "../membership/useAccess";
import { useSpotStates } from "../visit/useSpotStates";

export interface GuideSpot extends Spot {
  /** Null for a spot that the active route omits. */
  number: number | null;
  playable: PlayableTrack;
  isPlayed: boolean;
  isMissed: boolean;
  isLocked: boolean;
}

/** The area's spots in walking order, with their state in the current visit. */
export function useGuideSpots(area: Area, route: Route | undefined): GuideSpot[] {
  const spotStates = useSpotStates(area.id);
  const getAccess = useGetAccess();

  return numberSpots(area.spots, route).map((spot) => {
    const playable = toSpotTrack(area, spot);
    return {
      ...spot,
      playable,
      isPlayed: spotStates[spot.id] === "played",
      isMissed: spotStates[spot.id] === "missed",
      isLocked: getAccess({ isFree: playable.track.isFree, areaId: area.id }) === "locked",
    };
  });
}

import type { DriveStory } from "@/domain/drive/drive-story";
import { AREA_CENTER, buildTrack, offsetPosition } from "./catalog";

/** The position `distanceM` along a straight road that leads east from `AREA_CENTER`. */
export function getRoadPosition(distanceM: number) {
  return offsetPosition(AREA_CENTER, distanceM);
}

/** A free story whose id and title are `id`, anchored `distanceM` along the road. */
export function buildRoadStory(id: string, distanceM: number, { radiusM = 2000, isFree = true } = {}): DriveStory {
  return {
    id,
    category: "story",
    title: id,
    audioId: `track-${id}`,
    track: buildTrack({ id: `track-${id}`, title: id, isFree }),
    anchor: getRoadPosition(distanceM),
    radiusM,
    regionCode: null,
    imageUrl: `/media/${id}.jpg`,
    thumbnailUrl: `/media/${id}-thumbnail.jpg`,
  };
}

import type { Area, AreaSummary, Schemas, Spot } from "@/api/types";
import type { DriveStory } from "@/domain/drive/drive-story";
import type { PlayableTrack } from "@/domain/playback/playable-track";
import { i18n } from "@/i18n/i18n";

export function toSpotTrack(area: Area, spot: Spot): PlayableTrack {
  const track = area.tracks.find(({ id }) => id === spot.audioId);
  if (!track) throw new Error(`area.tracks of ${area.id} must contain spot.audioId ${spot.audioId}`);
  return {
    track,
    title: spot.name,
    subtitle: area.name,
    imageUrl: spot.imageUrl,
    thumbnailUrl: spot.thumbnailUrl,
    areaId: area.id,
    subject: { kind: "spot", spotId: spot.id, order: spot.order, spotCount: area.spotCount },
  };
}

export function toIntroTrack(area: AreaSummary): PlayableTrack {
  return {
    track: area.introTrack,
    title: area.introTrack.title,
    subtitle: area.name,
    imageUrl: area.coverUrl,
    thumbnailUrl: area.thumbnailUrl,
    areaId: area.id,
    subject: { kind: "other" },
  };
}

export function toCityGuideTrack(city: { name: string }, guide: Schemas["CityGuide"]): PlayableTrack {
  return { ...guide, title: guide.track.title, subtitle: city.name, areaId: null, subject: { kind: "other" } };
}

export function toStoryTrack(story: DriveStory): PlayableTrack {
  return {
    track: story.track,
    title: story.title,
    subtitle: i18n.t("drive.title"),
    imageUrl: story.imageUrl,
    thumbnailUrl: story.thumbnailUrl,
    areaId: null,
    subject: { kind: "story", story },
  };
}

export function toHistoryTrack(entry: Schemas["HistoryEntry"]): PlayableTrack {
  const { trackId, title, subtitle, imageUrl, thumbnailUrl, areaId, durationSec, language, isFree } = entry;
  const track = { id: trackId, title, durationSec, language, isFree, isPreview: false, credit: null };
  const kind = entry.heardInVisitId === null ? "other" : "history-spot";
  return { track, title, subtitle, imageUrl, thumbnailUrl, areaId, subject: { kind } };
}

import type { City, Video, VideoPlayback } from "@/api/types";
import { AREA_CENTER } from "./catalog";

export function buildVideo(overrides: Partial<Video> = {}): Video {
  return {
    id: "video-1",
    title: "Monaco at dawn",
    posterUrl: "/media/poster.jpg",
    durationSec: 32,
    isFree: true,
    ...overrides,
  };
}

export function buildVideoPlayback(video: Video, overrides: Partial<VideoPlayback> = {}): VideoPlayback {
  return { video, mediaUrl: `/media/${video.id}.mp4`, expiresAt: null, ...overrides };
}

export function buildCity(overrides: Partial<City> = {}): City {
  const { guides = [], videos = [], areas = [] } = overrides;
  return {
    id: "monaco",
    name: "Monaco",
    countryCode: "MC",
    countryName: "Monaco",
    center: AREA_CENTER,
    imageUrl: "/media/city.jpg",
    thumbnailUrl: "/media/city-thumbnail.jpg",
    guideAudioIds: guides.map((guide) => guide.track.id),
    videoIds: videos.map((video) => video.id),
    guides,
    videos,
    areas,
    areaCount: areas.length,
    ...overrides,
  };
}

import { localizeText } from "../../localized-text.ts";
import type { PublishedVideo } from "../catalog/listings.ts";
import { getMediaUrl } from "../media/media-store.ts";
import { getRecordingUrl } from "../media/responses.ts";
import type { Video, VideoPlayback } from "./schemas.ts";

export function toVideo(video: PublishedVideo, language: string): Video {
  return {
    id: video.id,
    title: localizeText(video.title, language, video.defaultLanguage),
    posterUrl: getMediaUrl(video.posterFile),
    durationSec: video.durationSec,
    isFree: video.isFree,
  };
}

export function toUnsignedVideoPlayback(video: PublishedVideo, language: string): VideoPlayback {
  return { video: toVideo(video, language), mediaUrl: getRecordingUrl(video.videoFile, video), expiresAt: null };
}

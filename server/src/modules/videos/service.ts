import { ApiError } from "../../api-error.ts";
import type { AppDependencies } from "../../app-types.ts";
import { assertContentAccess } from "../entitlements/service.ts";
import { signMediaUrl } from "../media/signed-urls.ts";
import { findVideo } from "./repository.ts";
import { toUnsignedVideoPlayback } from "./responses.ts";
import type { VideoPlayback } from "./schemas.ts";

export async function getVideoPlayback(
  { config, database }: AppDependencies,
  userId: string | null,
  { videoId, language }: { videoId: string; language: string },
): Promise<VideoPlayback> {
  const video = await findVideo(database, videoId);
  if (!video) throw new ApiError("not_found", `No video has id "${videoId}"`);
  await assertContentAccess(database, userId, video);

  const playback = toUnsignedVideoPlayback(video, language);
  if (video.isFree) return playback;
  return { ...playback, ...signMediaUrl(config.MEDIA_URL_SECRET, playback.mediaUrl, playback.video.durationSec) };
}

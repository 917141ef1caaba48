import { ApiError } from "../../api-error.ts";
import type { AppDependencies } from "../../app-types.ts";
import { assertContentAccess } from "../entitlements/service.ts";
import { signMediaUrl } from "../media/signed-urls.ts";
import { findTrack } from "./repository.ts";
import { toUnsignedTrackPlayback } from "./responses.ts";
import type { TrackPlayback } from "./schemas.ts";

export async function getTrackPlayback(
  { config, database }: AppDependencies,
  userId: string | null,
  { trackId, language }: { trackId: string; language: string },
): Promise<TrackPlayback> {
  const track = await findTrack(database, trackId);
  if (!track) throw new ApiError("not_found", `No track has id "${trackId}"`);
  await assertContentAccess(database, userId, track);

  const playback = toUnsignedTrackPlayback(track, language);
  if (track.isFree) return playback;
  return { ...playback, ...signMediaUrl(config.MEDIA_URL_SECRET, playback.mediaUrl, playback.track.durationSec) };
}

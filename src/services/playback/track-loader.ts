import type { LockScreenMetadata } from "@/adapters/audio/audio-adapter";
import { hasErrorCode, NetworkError } from "@/api/errors";
import type { AudioTrack } from "@/api/types";
import { languageAtom } from "@/atoms/settings-atom";
import type { Access } from "@/domain/access/access";
import type { PlayableTrack, PlaybackFailure } from "@/domain/playback/playable-track";
import type { Transcript } from "@/domain/playback/transcript";
import type { CatalogService } from "../catalog/catalog-service";
import type { EntitlementService } from "../membership/entitlement-service";
import type { ServiceContext } from "../service-context";

export interface TrackMedia {
  track: AudioTrack;
  transcript: Transcript;
  uri: string;
  metadata: LockScreenMetadata;
  /** When the signature of `uri` expires. Infinity for a free or a downloaded track. */
  expiresAtMs: number;
}

type LoadResult = { status: "loaded"; media: TrackMedia } | { status: "failed"; failure: PlaybackFailure };

export interface TrackLoader {
  getTrackAccess: (playable: PlayableTrack) => Access;
  /** Finds the audio and the transcript in the narration language. Never rejects. */
  loadMedia: (playable: PlayableTrack) => Promise<LoadResult>;
}

function toFailure(error: unknown): PlaybackFailure {
  if (error instanceof NetworkError) return "offline";
  return hasErrorCode(error, "content_locked") ? "locked" : "audio";
}

function toAccessFailure(access: Access): LoadResult {
  return { status: "failed", failure: access === "locked" ? "locked" : "offline" };
}

export function createTrackLoader(
  { api, store, reportError }: ServiceContext,
  { catalog, entitlement }: { catalog: CatalogService; entitlement: EntitlementService },
): TrackLoader {
  function getTrackAccess({ track, areaId }: PlayableTrack): Access {
    return entitlement.getAccess({ isFree: track.isFree, areaId });
  }

  async function fetchMedia(playable: PlayableTrack): Promise<TrackMedia> {
    const language = store.get(languageAtom);
    const { track, mediaUrl, expiresAt, transcript, cues } = await catalog.getTrackPlayback(
      playable.track.id,
      language,
    );
    // A stored track keeps the title of its package's language, while the API's title is in `language`.
    const isTitleCurrent = mediaUrl.startsWith("/") || track.language !== playable.track.language;
    return {
      track,
      transcript: { text: transcript, cues },
      uri: api.resolveMediaUrl(mediaUrl),
      metadata: {
        title: isTitleCurrent ? track.title : playable.title,
        artist: playable.subtitle ?? undefined,
        artworkUrl: playable.imageUrl === null ? undefined : api.resolveMediaUrl(playable.imageUrl),
      },
      expiresAtMs: expiresAt === null ? Infinity : Date.parse(expiresAt),
    };
  }

  return {
    getTrackAccess,
    async loadMedia(playable) {
      // An entitlement can end while a track is queued, and no server checks a downloaded file.
      const access = getTrackAccess(playable);
      if (access !== "granted") return toAccessFailure(access);
      try {
        const media = await fetchMedia(playable);
        // A history entry's isFree can be out of date, so the loaded track decides.
        const mediaAccess = getTrackAccess({ ...playable, track: media.track });
        return mediaAccess === "granted" ? { status: "loaded", media } : toAccessFailure(mediaAccess);
      } catch (error) {
        reportError(error);
        const failure = toFailure(error);
        // The server refused what the cached entitlement grants, so the cache is out of date.
        if (failure === "locked") entitlement.refreshEntitlement().catch(reportError);
        return { status: "failed", failure };
      }
    },
  };
}

import { ApiError } from "@/api/errors";
import { fetchTrackPlayback } from "@/api/tracks";
import type { TrackPlayback } from "@/api/types";
import type { Language } from "@/constants/languages";
import { DAY_MS } from "@/constants/units";
import { createStoredTrackRepository, type StoredTrack, type StoredTrackKey } from "@/db/stored-track-repository";
import { createSerialQueue } from "@/utils/serial-queue";
import type { ServiceContext } from "../service-context";
import { ChecksumError, isTransientError } from "./download-failure";
import { deleteFilesExcept, registerLocalMedia, type LocalPlayback } from "./local-files";
import { fetchMediaFile, getMediaPath, removeSignature, TRACK_DIRECTORY } from "./track-files";

const UPDATE_INTERVAL_MS = DAY_MS;

interface TrackRequest {
  trackId: string;
  imageUrls?: string[];
}

/** Single tracks outside any package, such as drive stories. A track stays until its last owner releases it. */
export interface TrackStore {
  /** Skips stored tracks. If a track is refused or corrupt, it stores the others before it rejects. */
  storeTracks: (ownerKey: string, tracks: TrackRequest[], language: Language) => Promise<void>;
  /** Also ends the owner's unfinished `storeTracks` calls, which then resolve. */
  releaseTracks: (ownerKey: string) => Promise<void>;
  /** Replaces each stored track that the catalog has changed. A track is checked at most once a day. */
  updateTracks: () => Promise<void>;
  findPlayback: (trackId: string, language: Language) => Promise<LocalPlayback | null>;
}

/** Such an error concerns one track, so the others are still requested. */
function isTrackError(error: unknown): error is Error {
  return error instanceof ChecksumError || (error instanceof ApiError && !isTransientError(error));
}

function toStoredPlayback(playback: TrackPlayback): TrackPlayback {
  return { ...playback, mediaUrl: removeSignature(playback.mediaUrl), expiresAt: null };
}

function isStoredInLanguage({ requestedLanguage, playback }: StoredTrack, language: Language): boolean {
  return requestedLanguage === language || playback.track.language === language;
}

export async function createTrackStore(context: ServiceContext): Promise<TrackStore> {
  const { adapters, api, database, reportError } = context;
  const { clock, fileStorage } = adapters;
  const repository = createStoredTrackRepository(database);
  const abortControllersByOwnerKey = new Map<string, AbortController>();
  // One task is one track, so that the next story of a drive does not wait for a whole trip.
  const enqueueTask = createSerialQueue();
  let pathsByMediaUrl = new Map<string, string>();

  /** Registers the files that rows refer to, and deletes all others, partial ones included. */
  async function synchronizeFiles(): Promise<void> {
    const mediaUrls = await repository.listMediaUrls();
    pathsByMediaUrl = new Map(mediaUrls.map((url) => [url, getMediaPath(url)]));
    await registerLocalMedia(context, TRACK_DIRECTORY, pathsByMediaUrl);
    await deleteFilesExcept(fileStorage, TRACK_DIRECTORY, [...pathsByMediaUrl.values()]);
  }

  /** Fetches the missing files of `urls`, and then calls `writeRows`. A failure leaves no file that no row needs. */
  async function storeMedia(urls: string[], writeRows: () => Promise<void>, signal?: AbortSignal): Promise<void> {
    const storedPaths = new Set(pathsByMediaUrl.values());
    try {
      for (const url of new Set(urls)) {
        if (!storedPaths.has(getMediaPath(url))) await fetchMediaFile(context, url, signal);
      }
      await writeRows();
    } finally {
      if (!urls.every((url) => pathsByMediaUrl.has(removeSignature(url)))) await synchronizeFiles();
    }
  }

  async function storeTrack(
    ownerKey: string,
    { trackId, imageUrls = [] }: TrackRequest,
    language: Language,
    signal: AbortSignal,
  ): Promise<void> {
    if (signal.aborted) return;
    const storedTrack = (await repository.findTracks(trackId)).find((track) => isStoredInLanguage(track, language));
    const playback = storedTrack?.playback ?? (await fetchTrackPlayback(api, trackId, language));
    const urls = [playback.mediaUrl, ...imageUrls];
    const track = {
      requestedLanguage: language,
      mediaUrls: urls.map(removeSignature),
      playback: toStoredPlayback(playback),
      checkedAtMs: storedTrack?.checkedAtMs ?? clock.getNowMs(),
    };
    await storeMedia(urls, () => repository.writeTrack(ownerKey, track), signal);
  }

  async function updateTrack(key: StoredTrackKey): Promise<void> {
    try {
      const playback = await fetchTrackPlayback(api, key.trackId, key.requestedLanguage);
      const writeRows = (): Promise<void> => repository.updatePlayback(key, toStoredPlayback(playback));
      await enqueueTask(() => storeMedia([playback.mediaUrl], writeRows));
    } catch (error) {
      // The stored version of a track that is now locked, removed or corrupt keeps working.
      if (!isTrackError(error)) throw error;
      reportError(error);
    }
    await repository.updateCheckTime(key, clock.getNowMs());
  }

  function getOwnerSignal(ownerKey: string): AbortSignal {
    const abortController = abortControllersByOwnerKey.get(ownerKey) ?? new AbortController();
    abortControllersByOwnerKey.set(ownerKey, abortController);
    return abortController.signal;
  }

  const existingPaths = new Set(await fileStorage.listFiles(TRACK_DIRECTORY));
  for (const url of await repository.listMediaUrls()) {
    if (!existingPaths.has(getMediaPath(url))) await repository.deleteTracksWithMediaUrl(url);
  }
  await synchronizeFiles();

  return {
    async storeTracks(ownerKey, tracks, language) {
      const signal = getOwnerSignal(ownerKey);
      let trackError: Error | null = null;
      for (const track of tracks) {
        try {
          await enqueueTask(() => storeTrack(ownerKey, track, language, signal));
        } catch (error) {
          if (signal.aborted) return;
          if (!isTrackError(error)) throw error;
          trackError ??= error;
        }
      }
      if (trackError) throw trackError;
    },
    releaseTracks(ownerKey) {
      abortControllersByOwnerKey.get(ownerKey)?.abort();
      abortControllersByOwnerKey.delete(ownerKey);
      return enqueueTask(async () => {
        await repository.deleteOwnerTracks(ownerKey);
        await synchronizeFiles();
      });
    },
    async updateTracks() {
      for (const key of await repository.listKeysCheckedBy(clock.getNowMs() - UPDATE_INTERVAL_MS)) {
        await updateTrack(key);
      }
    },
    async findPlayback(trackId, language) {
      const storedTracks = await repository.findTracks(trackId);
      const track = storedTracks.find((candidate) => isStoredInLanguage(candidate, language)) ?? storedTracks[0];
      return track ? { playback: track.playback, isBestLanguage: isStoredInLanguage(track, language) } : null;
    },
  };
}

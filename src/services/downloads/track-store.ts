import { fetchByteRange } from "@/api/byte-range";
import { ApiError } from "@/api/errors";
import { fetchTrackPlayback } from "@/api/tracks";
import type { TrackPlayback } from "@/api/types";
import type { Language } from "@/constants/languages";
import { createStoredTrackRepository, type StoredTrack } from "@/db/stored-track-repository";
import { assertFreeSpace } from "@/domain/download/free-space";
import { MAX_RANGE_BYTES } from "@/domain/download/range-plan";
import { createSerialQueue } from "@/utils/serial-queue";
import type { ServiceContext } from "../service-context";
import { isTransientError } from "./download-failure";
import { deleteFilesExcept, registerLocalMedia, type LocalPlayback } from "./local-files";

const TRACK_DIRECTORY = "tracks";
const FILE_NAME_PATTERN = /\/([\w-]+\.[a-z0-9]+)$/;

interface TrackRequest {
  trackId: string;
  imageUrls?: string[];
}

/** Single tracks outside any package, such as drive stories. A track stays until its last owner releases it. */
export interface TrackStore {
  /** Skips stored tracks. If the server refuses a track, it stores the others before it rejects. */
  storeTracks: (ownerKey: string, tracks: TrackRequest[], language: Language) => Promise<void>;
  /** Also ends the owner's unfinished `storeTracks` calls, which then resolve. */
  releaseTracks: (ownerKey: string) => Promise<void>;
  findPlayback: (trackId: string, language: Language) => Promise<LocalPlayback | null>;
}

function removeSignature(url: string): string {
  return url.replace(/\?.*/, "");
}

function getMediaPath(url: string): string {
  const unsignedUrl = removeSignature(url);
  const fileName = FILE_NAME_PATTERN.exec(unsignedUrl)?.[1];
  if (fileName === undefined) throw new Error(`url must end with a file name, received ${unsignedUrl}`);
  return `${TRACK_DIRECTORY}/${fileName}`;
}

function isStoredInLanguage({ requestedLanguage, playback }: StoredTrack, language: Language): boolean {
  return requestedLanguage === language || playback.track.language === language;
}

export async function createTrackStore(context: ServiceContext): Promise<TrackStore> {
  const { adapters, api, database } = context;
  const { fileStorage } = adapters;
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

  async function storeMediaFile(url: string, signal: AbortSignal): Promise<void> {
    const path = getMediaPath(url);
    if ([...pathsByMediaUrl.values()].includes(path)) return;

    await fileStorage.deleteFile(path);
    const buffer = new Uint8Array(MAX_RANGE_BYTES);
    let storedBytes = 0;
    let remainingBytes = Infinity;
    while (remainingBytes > 0) {
      const range = { start: storedBytes, end: storedBytes + buffer.length };
      const { bytes, fileBytes } = await fetchByteRange(api, { url, range, buffer, signal });
      assertFreeSpace(await fileStorage.getFreeBytes(), fileBytes - storedBytes);
      await fileStorage.appendBytes(path, bytes);
      storedBytes += bytes.length;
      remainingBytes = fileBytes - storedBytes;
    }
  }

  async function storeAudio(trackId: string, language: Language, signal: AbortSignal): Promise<TrackPlayback> {
    const storedTrack = (await repository.findTracks(trackId)).find((track) => isStoredInLanguage(track, language));
    if (storedTrack) return storedTrack.playback;

    const playback = await fetchTrackPlayback(api, trackId, language);
    await storeMediaFile(playback.mediaUrl, signal);
    return { ...playback, mediaUrl: removeSignature(playback.mediaUrl), expiresAt: null };
  }

  async function storeTrack(
    ownerKey: string,
    { trackId, imageUrls = [] }: TrackRequest,
    language: Language,
    signal: AbortSignal,
  ): Promise<void> {
    if (signal.aborted) return;
    try {
      const playback = await storeAudio(trackId, language, signal);
      for (const url of new Set(imageUrls)) await storeMediaFile(url, signal);
      const mediaUrls = [playback.mediaUrl, ...imageUrls];
      await repository.writeTrack(ownerKey, { requestedLanguage: language, mediaUrls, playback });
      if (!mediaUrls.every((url) => pathsByMediaUrl.has(url))) await synchronizeFiles();
    } catch (error) {
      await synchronizeFiles();
      throw error;
    }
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
      let refusal: ApiError | null = null;
      for (const track of tracks) {
        try {
          await enqueueTask(() => storeTrack(ownerKey, track, language, signal));
        } catch (error) {
          if (signal.aborted) return;
          if (!(error instanceof ApiError) || isTransientError(error)) throw error;
          refusal ??= error;
        }
      }
      if (refusal) throw refusal;
    },
    releaseTracks(ownerKey) {
      abortControllersByOwnerKey.get(ownerKey)?.abort();
      abortControllersByOwnerKey.delete(ownerKey);
      return enqueueTask(async () => {
        await repository.deleteOwnerTracks(ownerKey);
        await synchronizeFiles();
      });
    },
    async findPlayback(trackId, language) {
      const storedTracks = await repository.findTracks(trackId);
      const track = storedTracks.find((candidate) => isStoredInLanguage(candidate, language)) ?? storedTracks[0];
      return track ? { playback: track.playback, isBestLanguage: isStoredInLanguage(track, language) } : null;
    },
  };
}

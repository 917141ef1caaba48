import type { FileStorage } from "@/adapters/file-storage/file-storage";
import type { TrackPlayback } from "@/api/types";
import { localMediaGroupsAtom } from "@/atoms/local-media-atoms";
import type { ServiceContext } from "../service-context";

export interface LocalPlayback {
  playback: TrackPlayback;
  /** False when the API may have the track in a language that suits the request better. */
  isBestLanguage: boolean;
}

export async function readJsonFile<Content>(fileStorage: FileStorage, path: string): Promise<Content> {
  return JSON.parse(await fileStorage.readText(path)) as Content;
}

export async function deleteFilesExcept(fileStorage: FileStorage, directory: string, paths: string[]): Promise<void> {
  const retainedPaths = new Set(paths);
  for (const path of await fileStorage.listFiles(directory)) {
    if (!retainedPaths.has(path)) await fileStorage.deleteFile(path);
  }
}

/** Makes `api.resolveMediaUrl` return these files, in place of those that `groupKey` had before. */
export async function registerLocalMedia(
  { adapters, store }: ServiceContext,
  groupKey: string,
  pathsByMediaUrl: Map<string, string>,
): Promise<void> {
  const urisByMediaUrl = new Map<string, string>();
  for (const [mediaUrl, path] of pathsByMediaUrl) {
    urisByMediaUrl.set(mediaUrl, await adapters.fileStorage.getFileUri(path));
  }
  store.set(localMediaGroupsAtom, (groups) => ({ ...groups, [groupKey]: urisByMediaUrl }));
}

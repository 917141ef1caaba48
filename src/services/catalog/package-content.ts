import type { FileStorage } from "@/adapters/file-storage/file-storage";
import type { TrackPlayback } from "@/api/types";
import type { Language } from "@/constants/languages";
import type { DownloadRecord } from "@/db/download-repository";
import { isInstalledInLanguage, isTrackInstalled } from "@/domain/download/download-state";
import { getNamedEntryPath, getPathsByMediaUrl, TRACKS_ENTRY_NAME } from "@/domain/download/package-manifest";
import { readJsonFile, type LocalPlayback } from "../downloads/local-files";

export function findInstalledMediaPath(records: DownloadRecord[], mediaUrl: string): string | null {
  for (const { installed } of records) {
    const path = installed && getPathsByMediaUrl(installed.manifest).get(mediaUrl);
    if (path) return path;
  }
  return null;
}

export async function findInstalledPlayback(
  fileStorage: FileStorage,
  records: DownloadRecord[],
  { trackId, language }: { trackId: string; language: Language },
): Promise<LocalPlayback | null> {
  const record = records.find(({ area, installed }) =>
    area.tracks.some((track) => track.id === trackId && isTrackInstalled(track, installed)),
  );
  if (!record?.installed) return null;

  const { area, installed } = record;
  const path = getNamedEntryPath(installed.manifest, TRACKS_ENTRY_NAME);
  const playback = (await readJsonFile<TrackPlayback[]>(fileStorage, path)).find(({ track }) => track.id === trackId);
  if (!playback) return null;

  const bestLanguage = area.narrationLanguages.includes(language) ? language : area.defaultLanguage;
  const isBestLanguage = playback.track.language === bestLanguage || isInstalledInLanguage(installed, language);
  return { playback, isBestLanguage };
}

import { fetchArea } from "@/api/areas";
import { fetchPathNetwork } from "@/api/packages";
import { fetchTrackPlayback } from "@/api/tracks";
import type { Area, PathNetwork, TrackPlayback } from "@/api/types";
import type { Language } from "@/constants/languages";
import { QUERY_KEYS } from "@/constants/query-keys";
import { readJsonFile } from "../downloads/local-files";
import type { PackageStore } from "../downloads/package-store";
import type { TrackStore } from "../downloads/track-store";
import { recordCatalogVersion } from "../downloads/version-check";
import type { ServiceContext } from "../service-context";
import { findInstalledMediaPath, findInstalledPlayback } from "./package-content";

/** How long a track that is stored in another language waits for the API before it plays as stored. */
const TRANSLATION_TIMEOUT_MS = 2000;

/** Reads stored content first and the API otherwise. Media URLs in an `Area` are always API-relative. */
export interface CatalogService {
  /** Never waits for a request when the area is downloaded. */
  getArea: (areaId: string, language: Language) => Promise<Area>;
  /** `mediaUrl` is a file URI when the track is stored. */
  getTrackPlayback: (trackId: string, language: Language) => Promise<TrackPlayback>;
  /** Consecutive calls for one network resolve with the same object. */
  getPathNetwork: (area: Pick<Area, "pathNetworkUrl">) => Promise<PathNetwork | null>;
}

export function createCatalogService(
  { adapters: { fileStorage }, api, queryClient, reportError }: ServiceContext,
  { packages, tracks }: { packages: PackageStore; tracks: TrackStore },
): CatalogService {
  /** Keyed by the downloaded copy, so that an update or a deletion discards the entry. */
  const translations = new WeakMap<Area, { language: Language; area: Area }>();
  let lastPathNetwork: { url: string; promise: Promise<PathNetwork> } | null = null;

  /** A newer version only marks the download as stale: the screens keep showing what works offline. */
  async function revalidateArea(downloadedArea: Area, language: Language): Promise<void> {
    const area = await fetchArea(api, downloadedArea.id, language);
    await recordCatalogVersion(packages, area.id, area.updatedAt);
    if (area.language === downloadedArea.language) return;

    translations.set(downloadedArea, { language, area });
    queryClient.setQueryData(QUERY_KEYS.area(area.id, language), area);
  }

  /** Resolves with null if the request fails or is slow. */
  function fetchTranslatedPlayback(trackId: string, language: Language): Promise<TrackPlayback | null> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), TRANSLATION_TIMEOUT_MS);
      void fetchTrackPlayback(api, trackId, language)
        .then(resolve, (error: unknown) => {
          reportError(error);
          resolve(null);
        })
        .finally(() => clearTimeout(timer));
    });
  }

  async function loadPathNetwork(url: string): Promise<PathNetwork> {
    const path = findInstalledMediaPath(packages.listRecords(), url);
    try {
      return await (path ? readJsonFile<PathNetwork>(fileStorage, path) : fetchPathNetwork(api, url));
    } catch (error) {
      if (lastPathNetwork?.url === url) lastPathNetwork = null;
      throw error;
    }
  }

  return {
    async getArea(areaId, language) {
      const record = packages.findRecord(areaId);
      if (!record?.installed) return fetchArea(api, areaId, language);

      revalidateArea(record.area, language).catch(reportError);
      const translation = translations.get(record.area);
      return translation?.language === language ? translation.area : record.area;
    },
    async getTrackPlayback(trackId, language) {
      const local =
        (await findInstalledPlayback(fileStorage, packages.listRecords(), { trackId, language })) ??
        (await tracks.findPlayback(trackId, language));
      if (!local) return fetchTrackPlayback(api, trackId, language);

      const translatedPlayback = local.isBestLanguage ? null : await fetchTranslatedPlayback(trackId, language);
      return translatedPlayback ?? { ...local.playback, mediaUrl: api.resolveMediaUrl(local.playback.mediaUrl) };
    },
    async getPathNetwork({ pathNetworkUrl: url }) {
      if (url === null) return null;
      if (lastPathNetwork?.url !== url) lastPathNetwork = { url, promise: loadPathNetwork(url) };
      return lastPathNetwork.promise;
    },
  };
}

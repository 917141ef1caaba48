import { fetchArea } from "@/api/areas";
import { fetchPathNetwork } from "@/api/packages";
import { fetchSearchResults, type SearchResults } from "@/api/search";
import { fetchTrackPlayback } from "@/api/tracks";
import type { Area, PathNetwork, TrackPlayback } from "@/api/types";
import type { Language } from "@/constants/languages";
import { QUERY_KEYS } from "@/constants/query-keys";
import { matchesSearchText } from "@/domain/download/name-search";
import { readJsonFile } from "../downloads/local-files";
import type { PackageStore } from "../downloads/package-store";
import type { TrackStore } from "../downloads/track-store";
import { recordCatalogVersion } from "../downloads/version-check";
import type { ServiceContext } from "../service-context";
import { findInstalledMediaPath, findInstalledPlayback } from "./package-content";

/** How long a usable local result waits for a better one from the API. */
const LOCAL_FALLBACK_TIMEOUT_MS = 2000;

/** Reads stored content first and the API otherwise. Media URLs in an `Area` are always API-relative. */
export interface CatalogService {
  /** Never waits for a request when the area is downloaded. */
  getArea: (areaId: string, language: Language) => Promise<Area>;
  /** `mediaUrl` is a file URI when the track is stored. */
  getTrackPlayback: (trackId: string, language: Language) => Promise<TrackPlayback>;
  /** Without the API, resolves with the matching downloads, or rejects if there are none. */
  searchCatalog: (query: string, language: Language) => Promise<SearchResults>;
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

  /** Resolves with `localResult` if `request` fails or is slow. */
  async function raceWithLocalResult<Result>(request: Promise<Result>, localResult: Result): Promise<Result> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<Result>((resolve) => {
      timer = setTimeout(() => resolve(localResult), LOCAL_FALLBACK_TIMEOUT_MS);
    });
    try {
      return await Promise.race([request, timeout]);
    } catch (error) {
      reportError(error);
      return localResult;
    } finally {
      clearTimeout(timer);
    }
  }

  /** Also updates the query, since the response can arrive after the local results have been shown. */
  async function searchRemoteCatalog(query: string, language: Language): Promise<SearchResults> {
    const results = await fetchSearchResults(api, query, language);
    queryClient.setQueryData(QUERY_KEYS.search(query, language), results);
    return results;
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
      const localPlayback =
        (await findInstalledPlayback(fileStorage, packages.listRecords(), { trackId, language })) ??
        (await tracks.findPlayback(trackId, language));
      if (!localPlayback) return fetchTrackPlayback(api, trackId, language);

      const playback = { ...localPlayback.playback, mediaUrl: api.resolveMediaUrl(localPlayback.playback.mediaUrl) };
      if (localPlayback.isBestLanguage) return playback;
      return raceWithLocalResult(fetchTrackPlayback(api, trackId, language), playback);
    },
    searchCatalog(query, language) {
      const areas = packages
        .listRecords()
        .filter(({ area, installed }) => installed && matchesSearchText(area.names, query))
        .map(({ area }) => area);
      const request = searchRemoteCatalog(query, language);
      return areas.length === 0 ? request : raceWithLocalResult(request, { areas, cities: [] });
    },
    async getPathNetwork({ pathNetworkUrl: url }) {
      if (url === null) return null;
      if (lastPathNetwork?.url !== url) lastPathNetwork = { url, promise: loadPathNetwork(url) };
      return lastPathNetwork.promise;
    },
  };
}

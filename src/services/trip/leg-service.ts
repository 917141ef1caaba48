import { fetchDirections } from "@/api/directions";
import { hasErrorCode } from "@/api/errors";
import { ownerIdAtom } from "@/atoms/session-atom";
import type { Language } from "@/constants/languages";
import { QUERY_KEYS } from "@/constants/query-keys";
import { DAY_MS } from "@/constants/units";
import { createLegRepository, type CachedLeg, type LegWithAreas } from "@/db/leg-repository";
import { createRouteDownloadRepository } from "@/db/route-download-repository";
import { listTripsOfAllOwners } from "@/db/trip-repository";
import { createStraightLeg, listLegEndpoints, type LegEndpoints } from "@/domain/trip/legs";
import type { ServiceContext } from "../service-context";

const LEG_STALE_TIME_MS = 7 * DAY_MS;

export interface LegService {
  /** A cached leg resolves at once. If it is old or in another language, it is revalidated in the background. */
  getLeg: (endpoints: LegEndpoints, language: Language) => Promise<LegWithAreas>;
}

export function createLegService({
  adapters,
  api,
  database,
  queryClient,
  store,
  reportError,
}: ServiceContext): LegService {
  const repository = createLegRepository(database);

  async function fetchLeg(endpoints: LegEndpoints, language: Language): Promise<LegWithAreas> {
    try {
      return await fetchDirections(api, { ...endpoints, mode: "drive", language });
    } catch (error) {
      if (hasErrorCode(error, "route_not_covered")) return { ...createStraightLeg(endpoints), areas: [] };
      throw error;
    }
  }

  async function refreshLeg(endpoints: LegEndpoints, language: Language): Promise<LegWithAreas> {
    const leg = await fetchLeg(endpoints, language);
    await repository.writeLeg(endpoints.key, { leg, language, fetchedAtMs: adapters.clock.getNowMs() });
    queryClient.setQueriesData({ queryKey: QUERY_KEYS.leg(endpoints.key, language) }, leg);
    return leg;
  }

  function isStale(cachedLeg: CachedLeg, language: Language): boolean {
    return cachedLeg.language !== language || adapters.clock.getNowMs() - cachedLeg.fetchedAtMs > LEG_STALE_TIME_MS;
  }

  function deleteUnusedLegs(): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const trips = await listTripsOfAllOwners(transaction);
      const downloads = await createRouteDownloadRepository(transaction).listDownloads();
      const plannedKeys = trips.flatMap((trip) => listLegEndpoints(trip.stops)).map(({ key }) => key);
      const downloadedKeys = downloads.flatMap((download) => download.legKeys);
      await createLegRepository(transaction).deleteLegsExcept([...plannedKeys, ...downloadedKeys]);
    });
  }

  // Deleting an account changes the owner, so its legs are deleted with its trips.
  store.sub(ownerIdAtom, () => void deleteUnusedLegs().catch(reportError));
  deleteUnusedLegs().catch(reportError);

  return {
    async getLeg(endpoints, language) {
      const straightLeg = createStraightLeg(endpoints);
      if (straightLeg.distanceM === 0) return { ...straightLeg, durationSec: 0, areas: [] };

      const cachedLeg = await repository.findLeg(endpoints.key);
      if (!cachedLeg) return refreshLeg(endpoints, language);
      if (isStale(cachedLeg, language)) refreshLeg(endpoints, language).catch(reportError);
      return cachedLeg.leg;
    },
  };
}

import { routeDownloadsAtom, tripsAtom, tripTransfersAtom, type TripTransfer } from "@/atoms/trip-atoms";
import { createRouteDownloadRepository } from "@/db/route-download-repository";
import type { PendingRouteDownload } from "@/domain/trip/route-download";
import { listAreaIds, type Trip } from "@/domain/trip/trip";
import { createSerialQueue } from "@/utils/serial-queue";
import type { ConnectivityService } from "../connectivity/connectivity-service";
import { isTransientError } from "../downloads/download-failure";
import type { ServiceContext } from "../service-context";
import { createRetryScheduler } from "./retry-scheduler";
import { createRouteDownloader, type RouteDownloaderDependencies } from "./route-downloader";

export interface TripDownloadService {
  /**
   * Stores what `trip` needs offline and does not have yet. Resolves after the first attempt, whose state is in
   * `tripTransfersAtom`. After a transient error or a restart, the download continues by itself.
   */
  downloadTrip: (trip: Trip) => Promise<void>;
  /** Also cancels a waiting download. The areas stay: they are ordinary downloads, which other trips can share. */
  deleteRouteDownload: (tripId: string) => Promise<void>;
}

interface Dependencies extends RouteDownloaderDependencies {
  connectivity: ConnectivityService;
}

export async function createTripDownloadService(
  context: ServiceContext,
  dependencies: Dependencies,
): Promise<TripDownloadService> {
  const { database, store, reportError } = context;
  const repository = createRouteDownloadRepository(database);
  const downloader = createRouteDownloader(context, dependencies);
  const enqueueTask = createSerialQueue();

  function setTransfer(tripId: string, transfer: TripTransfer | undefined): void {
    store.set(tripTransfersAtom, (transfers) => ({ ...transfers, [tripId]: transfer }));
  }

  async function publishDownloads(): Promise<void> {
    store.set(routeDownloadsAtom, await repository.listDownloads());
  }

  /** Rejects with a transient error. Any other error ends the download, and is published. */
  async function runDownload(trip: Trip, pendingDownload: PendingRouteDownload): Promise<void> {
    const publishProgress = (fraction: number): void => setTransfer(trip.id, { status: "downloading", fraction });
    try {
      await repository.writeDownload(await downloader.storeRoute(trip, pendingDownload, publishProgress));
      await publishDownloads();
      setTransfer(trip.id, undefined);
    } catch (error) {
      if (isTransientError(error)) throw error;
      reportError(error);
      setTransfer(trip.id, { status: "failed", error });
      await repository.clearPendingDownload(trip.id);
    }
  }

  /** Skips the downloads of a signed-out account, which continue at its next sign-in. */
  async function runPendingDownloads(): Promise<void> {
    try {
      for (const pendingDownload of await repository.listPendingDownloads()) {
        const trip = store.get(tripsAtom)?.find(({ id }) => id === pendingDownload.tripId);
        if (trip) await runDownload(trip, pendingDownload);
      }
    } catch (error) {
      for (const { tripId } of await repository.listPendingDownloads()) setTransfer(tripId, { status: "waiting" });
      throw error;
    }
  }

  async function deleteRouteDownload(tripId: string): Promise<void> {
    await downloader.releaseRoute(tripId);
    await repository.deleteDownload(tripId);
    await publishDownloads();
    setTransfer(tripId, undefined);
  }

  const updateDownloads = createRetryScheduler(context, () =>
    enqueueTask(async () => {
      for (const tripId of await repository.listOrphanedTripIds()) await deleteRouteDownload(tripId);
      await runPendingDownloads();
    }),
  );

  await publishDownloads();
  store.sub(tripsAtom, () => void updateDownloads());
  dependencies.connectivity.subscribeToRetry(() => void updateDownloads());
  void updateDownloads();

  return {
    async downloadTrip({ id: tripId, stops }) {
      if (store.get(tripTransfersAtom)[tripId]?.status === "downloading") return;
      await repository.writePendingDownload({ tripId, unqueuedAreaIds: listAreaIds(stops), removedAreaIds: [] });
      setTransfer(tripId, { status: "downloading", fraction: 0 });
      await updateDownloads();
    },
    deleteRouteDownload: (tripId) => enqueueTask(() => deleteRouteDownload(tripId)),
  };
}

import type { Area } from "@/api/types";
import { downloadsAtom, type Download } from "@/atoms/download-atoms";
import { entitlementAtom } from "@/atoms/entitlement-atom";
import { languageAtom } from "@/atoms/settings-atom";
import type { DownloadRecord } from "@/db/download-repository";
import { getDownloadState, isFreePartOnly, type TransferState } from "@/domain/download/download-state";
import { assertFreeSpace } from "@/domain/download/free-space";
import { getPackageAccess, getPackageBytes } from "@/domain/download/package-access";
import { countBytes } from "@/domain/download/range-plan";
import { createSerialQueue } from "@/utils/serial-queue";
import type { ConnectivityService } from "../connectivity/connectivity-service";
import type { EntitlementService } from "../membership/entitlement-service";
import type { ServiceContext } from "../service-context";
import { toDownloadFailure } from "./download-failure";
import { getBytesDone, reportProgress, setBytesDone } from "./download-progress";
import { createDownloadQueue } from "./download-queue";
import { findMissingSegments } from "./package-files";
import { createPackageInstaller } from "./package-installer";
import type { PackageStore } from "./package-store";
import type { TrackStore } from "./track-store";
import { startVersionChecks } from "./version-check";

export interface DownloadService extends Pick<TrackStore, "storeTracks" | "releaseTracks"> {
  findDownload: (areaId: string) => Download | undefined;
  /** Resolves once the download is queued, or has failed for lack of space. An existing download is resumed. */
  startDownload: (area: Area) => Promise<void>;
  /** Continues a paused download, retries a failed one, or updates a stale one. */
  resumeDownload: (areaId: string) => Promise<void>;
  pauseDownload: (areaId: string) => Promise<void>;
  /** Discards the unfinished transfer. An installed version stays. */
  cancelDownload: (areaId: string) => Promise<void>;
  deleteDownload: (areaId: string) => Promise<void>;
}

interface Dependencies {
  connectivity: ConnectivityService;
  entitlement: EntitlementService;
  packages: PackageStore;
  tracks: TrackStore;
}

export async function createDownloadService(
  context: ServiceContext,
  { connectivity, entitlement, packages, tracks }: Dependencies,
): Promise<DownloadService> {
  const { adapters, store, reportError } = context;
  const installer = createPackageInstaller(context, { entitlement, packages });
  const queue = createDownloadQueue(context, { installer, packages });
  const enqueueCommand = createSerialQueue();

  function toDownload(record: DownloadRecord): Download {
    const { area, installed, transfer } = record;
    const state = getDownloadState(record, {
      language: store.get(languageAtom),
      hasFullAccess: getPackageAccess(area.id, entitlement.getAccess) === "full",
      isActive: queue.isActive(area.id),
      isWaitingForConnection: queue.isWaitingForConnection(),
    });
    const bytesTotal = transfer?.bytesTotal ?? installed?.manifest.packageBytes ?? 0;
    return { ...state, areaId: area.id, area, bytesTotal, installed, isFreePartOnly: isFreePartOnly(record) };
  }

  function publishDownloads(): void {
    store.set(downloadsAtom, packages.listRecords().map(toDownload));
  }

  function countQueuedBytes(): number {
    let byteCount = 0;
    for (const { area, transfer } of packages.listRecords()) {
      if (transfer?.state.kind === "queued") byteCount += transfer.bytesTotal - getBytesDone(store, area.id);
    }
    return byteCount;
  }

  /** Refuses at once a download that would not fit after those already queued. */
  async function getInitialState(downloadBytes: number): Promise<TransferState> {
    try {
      assertFreeSpace(await adapters.fileStorage.getFreeBytes(), countQueuedBytes() + downloadBytes);
      return { kind: "queued" };
    } catch (error) {
      reportError(error);
      return { kind: "failed", failure: toDownloadFailure(error) };
    }
  }

  async function queueNewDownload(area: Area): Promise<void> {
    const bytesTotal = getPackageBytes(area, entitlement.getAccess);
    const transfer = { state: await getInitialState(bytesTotal), bytesTotal, manifest: null };
    setBytesDone(store, area.id, 0);
    await packages.insertRecord({ area, catalogVersion: area.updatedAt, installed: null, transfer });
    queue.startNextJob();
  }

  /** The installer checks the free space, since only the manifest tells which files are missing. */
  async function queueExistingDownload(areaId: string): Promise<void> {
    await packages.updateRecord(areaId, (record) => {
      if (toDownload(record).status === "done") return {};
      const state = { kind: "queued" } as const;
      if (record.transfer) return { transfer: { ...record.transfer, state } };

      setBytesDone(store, areaId, 0);
      return { transfer: { state, bytesTotal: getPackageBytes(record.area, entitlement.getAccess), manifest: null } };
    });
    queue.startNextJob();
  }

  /** The record changes first, so that the queue does not start the stopped job again. */
  async function discardFiles(areaId: string, changes: Partial<DownloadRecord>): Promise<void> {
    await packages.updateRecord(areaId, () => changes);
    await queue.stopJob(areaId);
    await packages.deleteUnusedFiles();
  }

  for (const { transfer } of packages.listRecords()) {
    if (!transfer?.manifest) continue;
    const missingSegments = await findMissingSegments(adapters.fileStorage, transfer.manifest);
    reportProgress(store, transfer.manifest, countBytes(missingSegments));
  }

  packages.subscribe(publishDownloads);
  queue.subscribe(publishDownloads);
  store.sub(entitlementAtom, publishDownloads);
  store.sub(languageAtom, publishDownloads);
  publishDownloads();

  // The previous process may have ended between deleting a record and deleting its files.
  packages.deleteUnusedFiles().catch(reportError);
  connectivity.subscribeToRetry(queue.startNextJob);
  queue.startNextJob();
  startVersionChecks(context, { connectivity, packages, tracks });

  return {
    findDownload: (areaId) => store.get(downloadsAtom).find((download) => download.areaId === areaId),
    startDownload: (area) =>
      enqueueCommand(() => (packages.findRecord(area.id) ? queueExistingDownload(area.id) : queueNewDownload(area))),
    resumeDownload: (areaId) => enqueueCommand(() => queueExistingDownload(areaId)),
    pauseDownload: (areaId) =>
      enqueueCommand(async () => {
        await packages.updateTransfer(areaId, { state: { kind: "paused" } });
        await queue.stopJob(areaId);
      }),
    cancelDownload: (areaId) => enqueueCommand(() => discardFiles(areaId, { transfer: null })),
    deleteDownload: (areaId) => enqueueCommand(() => discardFiles(areaId, { transfer: null, installed: null })),
    storeTracks: tracks.storeTracks,
    releaseTracks: tracks.releaseTracks,
  };
}

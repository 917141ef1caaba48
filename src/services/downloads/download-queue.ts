import type { DownloadFailure } from "@/domain/download/download-state";
import { createEmitter, type Unsubscribe } from "@/utils/subscription";
import type { ServiceContext } from "../service-context";
import { isTransientError, toDownloadFailure } from "./download-failure";
import type { PackageInstaller } from "./package-installer";
import type { PackageStore } from "./package-store";

/** A weak signal or a busy server recovers without any event from the system. */
const RETRY_INTERVAL_MS = 15_000;

interface Job {
  areaId: string;
  abortController: AbortController;
  completion: Promise<void>;
}

/** Runs the queued transfers one at a time. */
interface DownloadQueue {
  /** Does nothing while a job is running. */
  startNextJob: () => void;
  /** Resolves once the area's job, if it has one, has stopped writing files. */
  stopJob: (areaId: string) => Promise<void>;
  isActive: (areaId: string) => boolean;
  isWaitingForConnection: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createDownloadQueue(
  { adapters, reportError }: ServiceContext,
  { installer, packages }: { installer: PackageInstaller; packages: PackageStore },
): DownloadQueue {
  const stateChanges = createEmitter();
  let activeJob: Job | null = null;
  let stopRetryInterval: Unsubscribe | null = null;

  function setWaitingForConnection(isWaiting: boolean): void {
    stopRetryInterval?.();
    stopRetryInterval = isWaiting ? adapters.clock.startInterval(startNextJob, RETRY_INTERVAL_MS) : null;
    stateChanges.emit();
  }

  /** A failed update's files are deleted. A failed first download keeps its files for a retry. */
  async function failTransfer(areaId: string, failure: DownloadFailure): Promise<void> {
    const state = { kind: "failed", failure } as const;
    const isUpdate = Boolean(packages.findRecord(areaId)?.installed);
    await packages.updateTransfer(areaId, isUpdate ? { state, manifest: null } : { state });
    await packages.deleteUnusedFiles();
  }

  async function runTransfer(areaId: string, signal: AbortSignal): Promise<"ended" | "interrupted"> {
    try {
      await installer.installPackage(areaId, { signal, onConnect: () => setWaitingForConnection(false) });
    } catch (error) {
      if (signal.aborted) return "ended";
      if (isTransientError(error)) return "interrupted";
      reportError(error);
      await failTransfer(areaId, toDownloadFailure(error));
    }
    return "ended";
  }

  async function runJob(areaId: string, signal: AbortSignal): Promise<void> {
    // It rejects only if the failure could not be recorded. The transfer is then still queued, and is retried later.
    const outcome = await runTransfer(areaId, signal).catch(reportError);
    activeJob = null;
    if (outcome === "ended") startNextJob();
    else setWaitingForConnection(true);
  }

  function startNextJob(): void {
    if (activeJob) return;

    const areaId = packages.listRecords().find(({ transfer }) => transfer?.state.kind === "queued")?.area.id;
    if (areaId === undefined) {
      setWaitingForConnection(false);
      return;
    }
    const abortController = new AbortController();
    activeJob = { areaId, abortController, completion: runJob(areaId, abortController.signal) };
    stateChanges.emit();
  }

  return {
    startNextJob,
    async stopJob(areaId) {
      if (activeJob?.areaId !== areaId) return;
      activeJob.abortController.abort();
      await activeJob.completion;
    },
    isActive: (areaId) => activeJob?.areaId === areaId,
    isWaitingForConnection: () => stopRetryInterval !== null,
    subscribe: stateChanges.subscribe,
  };
}

import { QUERY_KEYS } from "@/constants/query-keys";
import { createDownloadRepository, type DownloadRecord } from "@/db/download-repository";
import type { Transfer } from "@/domain/download/download-state";
import { getEntryPath, getPathsByMediaUrl, PACKAGE_DIRECTORY } from "@/domain/download/package-manifest";
import { createSerialQueue } from "@/utils/serial-queue";
import { createEmitter, type Unsubscribe } from "@/utils/subscription";
import type { ServiceContext } from "../service-context";
import { deleteFilesExcept, registerLocalMedia } from "./local-files";

/** The download records, in memory and in SQLite, and the files that they refer to. */
export interface PackageStore {
  listRecords: () => DownloadRecord[];
  findRecord: (areaId: string) => DownloadRecord | undefined;
  insertRecord: (record: DownloadRecord) => Promise<void>;
  /** Does nothing without a record. A record that is left with neither a package nor a transfer is deleted. */
  updateRecord: (areaId: string, getChanges: (record: DownloadRecord) => Partial<DownloadRecord>) => Promise<void>;
  /** Does nothing without a transfer. */
  updateTransfer: (areaId: string, changes: Partial<Transfer>) => Promise<void>;
  deleteUnusedFiles: () => Promise<void>;
  subscribe: (listener: () => void) => Unsubscribe;
}

function listRecordPaths({ installed, transfer }: DownloadRecord): string[] {
  return [installed?.manifest, transfer?.manifest].flatMap((manifest) => manifest?.entries.map(getEntryPath) ?? []);
}

/** A restored backup can hold the database without the files. Such a download must not appear to be complete. */
function checkInstalledFiles(record: DownloadRecord, existingPaths: Set<string>): DownloadRecord {
  const manifest = record.installed?.manifest;
  if (!manifest || manifest.entries.every((entry) => existingPaths.has(getEntryPath(entry)))) return record;

  const state = { kind: "failed", failure: { reason: "corrupt" } } as const;
  const transfer = record.transfer ?? { state, manifest, bytesTotal: manifest.packageBytes };
  return { ...record, installed: null, transfer };
}

export async function createPackageStore(context: ServiceContext): Promise<PackageStore> {
  const { adapters, database, queryClient } = context;
  const repository = createDownloadRepository(database);
  const recordsByAreaId = new Map<string, DownloadRecord>();
  const enqueueTask = createSerialQueue();
  const recordChanges = createEmitter();

  function listRecords(): DownloadRecord[] {
    return [...recordsByAreaId.values()];
  }

  function registerPackageMedia({ area, installed }: DownloadRecord): Promise<void> {
    const pathsByMediaUrl = installed ? getPathsByMediaUrl(installed.manifest) : new Map<string, string>();
    return registerLocalMedia(context, `area:${area.id}`, pathsByMediaUrl);
  }

  async function saveRecord(record: DownloadRecord): Promise<void> {
    const areaId = record.area.id;
    const isEmpty = !record.installed && !record.transfer;
    const hasPackageChanged = record.installed !== (recordsByAreaId.get(areaId)?.installed ?? null);

    await (isEmpty ? repository.deleteRecord(areaId) : repository.writeRecord(record));
    if (hasPackageChanged) await registerPackageMedia(record);

    if (isEmpty) recordsByAreaId.delete(areaId);
    else recordsByAreaId.set(areaId, record);
    recordChanges.emit();
    if (hasPackageChanged) void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.areaInAnyLanguage(areaId) });
  }

  const updateRecord: PackageStore["updateRecord"] = (areaId, getChanges) =>
    enqueueTask(async () => {
      const record = recordsByAreaId.get(areaId);
      if (record) await saveRecord({ ...record, ...getChanges(record) });
    });

  const existingPaths = new Set(await adapters.fileStorage.listFiles(PACKAGE_DIRECTORY));
  for (const storedRecord of await repository.listRecords()) {
    const record = checkInstalledFiles(storedRecord, existingPaths);
    recordsByAreaId.set(record.area.id, record);
    await registerPackageMedia(record);
  }

  return {
    listRecords,
    findRecord: (areaId) => recordsByAreaId.get(areaId),
    insertRecord: (record) => enqueueTask(() => saveRecord(record)),
    updateRecord,
    updateTransfer: (areaId, changes) =>
      updateRecord(areaId, ({ transfer }) => ({ transfer: transfer && { ...transfer, ...changes } })),
    deleteUnusedFiles: () =>
      enqueueTask(() =>
        deleteFilesExcept(adapters.fileStorage, PACKAGE_DIRECTORY, listRecords().flatMap(listRecordPaths)),
      ),
    subscribe: recordChanges.subscribe,
  };
}

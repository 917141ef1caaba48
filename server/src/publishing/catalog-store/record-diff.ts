import { hash } from "node:crypto";
import type { RecordCollection } from "../catalog-records.ts";

interface CollectionDiff<Item> {
  changedRecords: Item[];
  removedIds: string[];
}

export function hashRecord(record: unknown): string {
  return hash("sha256", JSON.stringify(record));
}

export function diffCollection<Item extends { id: string }>(
  collection: RecordCollection<Item>,
  storedRows: { id: string; recordHash: string | null }[],
): CollectionDiff<Item> {
  const storedHashesById = new Map(storedRows.map((row) => [row.id, row.recordHash]));
  const currentIds = new Set(collection.records.map((record) => record.id));
  return {
    changedRecords: collection.records.filter((record) => storedHashesById.get(record.id) !== hashRecord(record)),
    removedIds: [...storedHashesById.keys()].filter((id) => !currentIds.has(id)),
  };
}

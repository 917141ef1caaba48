import type { Insertable } from "kysely";
import type { Database } from "../../database/connection.ts";
import type { CatalogTables } from "../../modules/catalog/tables.ts";
import type { PlaceRecord, RecordCollection } from "../catalog-records.ts";
import { diffCollection, hashRecord } from "./record-diff.ts";

function toPlaceRow(record: PlaceRecord, collectionId: string): Insertable<CatalogTables["places"]> {
  const { name, note, ...columns } = record;
  return {
    ...columns,
    source: "catalog",
    collectionId,
    nameJson: JSON.stringify(name),
    noteJson: note && JSON.stringify(note),
    recordHash: hashRecord(record),
  };
}

/** Returns the number of places that were added, changed or removed. */
export async function publishPlaces(database: Database, collection: RecordCollection<PlaceRecord>): Promise<number> {
  const storedRows = await database
    .selectFrom("places")
    .select(["id", "recordHash"])
    .where("source", "=", "catalog")
    .where("collectionId", "=", collection.id)
    .execute();
  const { changedRecords, removedIds } = diffCollection(collection, storedRows);

  for (const record of changedRecords) {
    await database.replaceInto("places").values(toPlaceRow(record, collection.id)).execute();
  }
  for (const id of removedIds) {
    await database.deleteFrom("places").where("source", "=", "catalog").where("id", "=", id).execute();
  }
  return changedRecords.length + removedIds.length;
}

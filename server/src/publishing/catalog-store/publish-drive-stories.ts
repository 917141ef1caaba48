import type { DriveStoryListing, PublishedTrack } from "../../modules/catalog/listings.ts";
import type { DriveStoryRecord, RecordCollection } from "../catalog-records.ts";
import { releaseMediaReferences, replaceMediaReferences } from "./media-references.ts";
import type { Publication } from "./publication.ts";
import { diffCollection, hashRecord } from "./record-diff.ts";
import {
  deleteRecordings,
  exposeFreeRecordings,
  replaceRecordings,
  toPublishedTrack,
  toTrackListing,
  type Recordings,
} from "./recordings.ts";

function getOwnerId(storyId: string): string {
  return `story.${storyId}`;
}

function getTrack({ id, track, defaultLanguage }: DriveStoryRecord): PublishedTrack {
  const ownerId = getOwnerId(id);
  return toPublishedTrack(track, ownerId, { ownerId, areaId: null, defaultLanguage });
}

function getRecordings(record: DriveStoryRecord): Recordings {
  return { ownerId: getOwnerId(record.id), tracks: [getTrack(record)], videos: [] };
}

/** Returns the number of stories that were added, changed or removed. */
export async function publishDriveStories(
  publication: Publication,
  collection: RecordCollection<DriveStoryRecord>,
): Promise<number> {
  const { database } = publication;
  const storedRows = await database
    .selectFrom("driveStories")
    .select(["id", "recordHash"])
    .where("collectionId", "=", collection.id)
    .execute();
  const { changedRecords, removedIds } = diffCollection(collection, storedRows);

  for (const record of collection.records) await exposeFreeRecordings(publication, getRecordings(record));

  for (const record of changedRecords) {
    const listing: DriveStoryListing = { ...record, track: toTrackListing(getTrack(record)) };
    const listingJson = JSON.stringify(listing);
    const row = { id: record.id, collectionId: collection.id, listingJson, recordHash: hashRecord(record) };
    await database.replaceInto("driveStories").values(row).execute();
    await replaceRecordings(publication, getRecordings(record));
    await replaceMediaReferences(publication, getOwnerId(record.id), record);
  }

  for (const id of removedIds) {
    await database.deleteFrom("driveStories").where("id", "=", id).execute();
    await deleteRecordings(publication, getOwnerId(id));
    await releaseMediaReferences(database, getOwnerId(id));
  }
  return changedRecords.length + removedIds.length;
}

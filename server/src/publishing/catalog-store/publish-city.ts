import type { CityListing } from "../../modules/catalog/listings.ts";
import type { CityRecord } from "../catalog-records.ts";
import { replaceMediaReferences } from "./media-references.ts";
import type { Publication } from "./publication.ts";
import { hashRecord } from "./record-diff.ts";
import {
  exposeFreeRecordings,
  replaceRecordings,
  toPublishedTrack,
  toPublishedVideo,
  toTrackListing,
} from "./recordings.ts";

/** Returns whether anything was written. */
export async function publishCity(publication: Publication, record: CityRecord): Promise<boolean> {
  const { database } = publication;
  const { id, defaultLanguage } = record;
  const ownerId = `city.${id}`;
  const owner = { ownerId, areaId: null, defaultLanguage };
  const guides = record.guides.map((guide) => ({
    image: guide.image,
    track: toPublishedTrack(guide.track, `${ownerId}.${guide.id}`, owner),
  }));
  const videos = record.videos.map((video) => toPublishedVideo(video, owner));
  const recordings = { ownerId, tracks: guides.map((guide) => guide.track), videos };
  await exposeFreeRecordings(publication, recordings);

  const recordHash = hashRecord(record);
  const stored = await database.selectFrom("cities").select("recordHash").where("id", "=", id).executeTakeFirst();
  if (stored?.recordHash === recordHash) return false;

  const guideListings = guides.map(({ image, track }) => ({ image, track: toTrackListing(track) }));
  const listing: CityListing = { ...record, guides: guideListings, videos };
  const row = { id, listingJson: JSON.stringify(listing), recordHash };
  await database.insertInto("cities").values(row).onDuplicateKeyUpdate(row).execute();
  await replaceRecordings(publication, recordings);
  await replaceMediaReferences(publication, ownerId, record);
  return true;
}

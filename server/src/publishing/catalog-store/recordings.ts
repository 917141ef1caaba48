import type { PublishedTrack, PublishedVideo, TrackListing } from "../../modules/catalog/listings.ts";
import { addPublicRecording } from "../../modules/media/media-store.ts";
import type { TrackRecord, VideoRecord } from "../catalog-records.ts";
import type { Publication } from "./publication.ts";

/** The area, city or drive story that a track or a video belongs to. */
export interface RecordingOwner {
  /** `area.<id>`, `city.<id>` or `story.<id>`. It prefixes the ids of the owner's recordings. */
  ownerId: string;
  areaId: string | null;
  defaultLanguage: string;
}

export interface Recordings {
  ownerId: string;
  tracks: PublishedTrack[];
  videos: PublishedVideo[];
}

export function toPublishedTrack(track: TrackRecord, id: string, owner: RecordingOwner): PublishedTrack {
  return { ...track, id, areaId: owner.areaId, isFree: track.isPreview, defaultLanguage: owner.defaultLanguage };
}

export function toPublishedVideo(video: VideoRecord, owner: RecordingOwner): PublishedVideo {
  const { ownerId, areaId, defaultLanguage } = owner;
  return { ...video, id: `${ownerId}.${video.id}`, areaId, isFree: video.isPreview, defaultLanguage };
}

export function toTrackListing(track: PublishedTrack): TrackListing {
  const narrations: TrackListing["narrations"] = {};
  for (const [language, { durationSec, credit }] of Object.entries(track.narrations)) {
    narrations[language] = { durationSec, credit };
  }
  return { ...track, narrations };
}

function listFreeFiles({ tracks, videos }: Recordings): string[] {
  const freeNarrations = tracks.filter((track) => track.isFree).flatMap((track) => Object.values(track.narrations));
  const audioFiles = freeNarrations.map((narration) => narration.audioFile);
  const videoFiles = videos.filter((video) => video.isFree).map((video) => video.videoFile);
  return [...new Set([...audioFiles, ...videoFiles])];
}

/** Also runs for an unchanged owner, which restores the files of an emptied data directory. */
export async function exposeFreeRecordings(publication: Publication, recordings: Recordings): Promise<void> {
  for (const fileName of listFreeFiles(recordings)) {
    const isAdded = await addPublicRecording(publication.dataDirectory, fileName);
    if (isAdded) publication.affectedRecordingFiles.add(fileName);
  }
}

export async function deleteRecordings(publication: Publication, ownerId: string): Promise<void> {
  const { database, affectedRecordingFiles } = publication;
  const rows = await database
    .selectFrom("publicRecordings")
    .select("fileName")
    .where("ownerId", "=", ownerId)
    .execute();
  for (const { fileName } of rows) affectedRecordingFiles.add(fileName);

  for (const table of ["tracks", "videos", "publicRecordings"] as const) {
    await database.deleteFrom(table).where("ownerId", "=", ownerId).execute();
  }
}

export async function replaceRecordings(publication: Publication, recordings: Recordings): Promise<void> {
  const { database } = publication;
  const { ownerId } = recordings;
  await deleteRecordings(publication, ownerId);

  for (const table of ["tracks", "videos"] as const) {
    const rows = recordings[table].map((record) => ({ id: record.id, ownerId, recordJson: JSON.stringify(record) }));
    if (rows.length > 0) await database.insertInto(table).values(rows).execute();
  }

  const publicRows = listFreeFiles(recordings).map((fileName) => ({ ownerId, fileName }));
  if (publicRows.length > 0) await database.insertInto("publicRecordings").values(publicRows).execute();
}

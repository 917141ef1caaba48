// A listing is the part of a published record that each server instance keeps in memory.
import type { Bounds } from "../../geo/bounds.ts";
import type { LocalizedText } from "../../localized-text.ts";
import type {
  AreaRecord,
  CityRecord,
  DriveStoryRecord,
  ImageRecord,
  NarrationRecord,
  TrackRecord,
  VideoRecord,
} from "../../publishing/catalog-records.ts";

interface PublishedRecording {
  /** Unique in the catalog. */
  id: string;
  /** The area whose unlock grants access. Null when only a membership does. */
  areaId: string | null;
  isFree: boolean;
  defaultLanguage: string;
}

export type PublishedTrack = TrackRecord & PublishedRecording;
export type PublishedVideo = VideoRecord & PublishedRecording;

export interface TrackListing extends Omit<PublishedTrack, "narrations"> {
  narrations: Record<string, Pick<NarrationRecord, "durationSec" | "credit">>;
}

type AreaListingField =
  | "id"
  | "type"
  | "name"
  | "cityId"
  | "countryCode"
  | "center"
  | "defaultLanguage"
  | "popularity"
  | "freeSpotCount"
  | "visitDurationMin"
  | "bestVisitTime"
  | "cover";

export interface AreaListing extends Pick<AreaRecord, AreaListingField> {
  cityName: LocalizedText;
  bounds: Bounds;
  spotCount: number;
  /** The languages that have a document and packages. */
  languages: string[];
  introTrack: TrackListing;
  updatedAt: string;
}

export interface CityListing extends Omit<CityRecord, "guides" | "videos"> {
  guides: { track: TrackListing; image: ImageRecord }[];
  videos: PublishedVideo[];
}

export interface DriveStoryListing extends Omit<DriveStoryRecord, "track"> {
  track: TrackListing;
}

export interface CatalogListings {
  version: string;
  areas: AreaListing[];
  cities: CityListing[];
  driveStories: DriveStoryListing[];
}

// The validated, multi-language form of the catalog: the importer's output and the input of `publishCatalog`.
// Ids are the ones that the author wrote; the API qualifies them with their area or city.
// A field named `...File` holds a file name returned by `storeMediaFile`.
import type { z } from "zod";
import type { Bounds } from "../geo/bounds.ts";
import type { LocalizedText } from "../localized-text.ts";
import type {
  areaTypeSchema,
  bestVisitTimeSchema,
  facilityKindSchema,
  routeAudienceSchema,
} from "../modules/areas/schemas.ts";
import type { storyCategorySchema } from "../modules/drive-stories/schemas.ts";
import type { PlaceKind } from "../modules/nearby/schemas.ts";
import type { planKindSchema } from "../modules/plans/schemas.ts";
import type { Position } from "../schemas/position.ts";
import type { Cue } from "./narration/webvtt.ts";

export interface ImageRecord {
  imageFile: string;
  thumbnailFile: string;
}

export interface NarrationRecord {
  audioFile: string;
  /** An integer. */
  durationSec: number;
  transcript: string;
  cues: Cue[];
  credit: string | null;
}

export interface TrackRecord {
  title: LocalizedText;
  isPreview: boolean;
  /** By language code. Has at least one entry. */
  narrations: Record<string, NarrationRecord>;
}

export interface VideoRecord {
  id: string;
  title: LocalizedText;
  isPreview: boolean;
  videoFile: string;
  posterFile: string;
  /** An integer. */
  durationSec: number;
}

export interface SpotRecord extends Position {
  id: string;
  name: LocalizedText;
  triggerRadiusM: number;
  hallName: LocalizedText | null;
  exhibitNumber: string | null;
  videoId: string | null;
  image: ImageRecord;
  track: TrackRecord;
}

export interface FacilityRecord extends Position {
  id: string;
  kind: z.infer<typeof facilityKindSchema>;
  name: LocalizedText | null;
  isCustomersOnly: boolean;
}

export function isGate({ kind }: Pick<FacilityRecord, "kind">): boolean {
  return kind === "entrance" || kind === "exit";
}

export interface RouteRecord {
  id: string;
  name: LocalizedText;
  audience: z.infer<typeof routeAudienceSchema>;
  durationMin: number;
  /** An integer. */
  distanceM: number;
  hasSteps: boolean;
  spotIds: string[];
  path: Position[];
}

export interface AreaRecord {
  id: string;
  type: z.infer<typeof areaTypeSchema>;
  name: LocalizedText;
  /** A city of the same import, or one that is already published. */
  cityId: string;
  countryCode: string;
  center: Position;
  boundary: Position[];
  defaultLanguage: string;
  popularity: number;
  freeSpotCount: number;
  visitDurationMin: number;
  bestVisitTime: z.infer<typeof bestVisitTimeSchema>;
  visitorNote: LocalizedText | null;
  cover: ImageRecord;
  mapOverlay: (Bounds & { imageFile: string; credit: string | null }) | null;
  pathNetworkFile: string | null;
  introTrack: TrackRecord;
  /** In spot order. */
  spots: SpotRecord[];
  facilities: FacilityRecord[];
  routes: RouteRecord[];
  videos: VideoRecord[];
}

export interface CityRecord {
  id: string;
  name: LocalizedText;
  countryCode: string;
  center: Position;
  defaultLanguage: string;
  popularity: number;
  cover: ImageRecord;
  guides: { id: string; image: ImageRecord; track: TrackRecord }[];
  videos: VideoRecord[];
}

export interface DriveStoryRecord {
  id: string;
  category: z.infer<typeof storyCategorySchema>;
  anchor: Position;
  radiusM: number;
  regionCode: string | null;
  defaultLanguage: string;
  image: ImageRecord;
  track: TrackRecord;
}

export interface PlaceRecord extends Position {
  id: string;
  kind: PlaceKind;
  name: LocalizedText;
  cuisine: string | null;
  stars: number | null;
  openingHours: string | null;
  note: LocalizedText | null;
  credit: string | null;
}

export interface PlanRecord {
  id: string;
  kind: z.infer<typeof planKindSchema>;
  name: LocalizedText;
  description: LocalizedText;
  /** Null for an area unlock. */
  durationDays: number | null;
  /** In major units, such as 3.99. */
  price: number;
  currency: string;
}

/** The records of one source file. Publishing a collection removes the records that it no longer lists. */
export interface RecordCollection<Item> {
  id: string;
  records: Item[];
}

/** A whole catalog or a part of one. Published areas, cities and collections that are absent here stay published. */
export interface CatalogRecords {
  cities: CityRecord[];
  areas: AreaRecord[];
  driveStoryCollections: RecordCollection<DriveStoryRecord>[];
  placeCollections: RecordCollection<PlaceRecord>[];
  /** Replaces every plan. Null keeps the published plans. */
  plans: PlanRecord[] | null;
}

// A column named `...Json` is text, because MySQL's JSON type would reorder the keys.
import type { GeneratedAlways } from "kysely";
import type { FacilityRecord, PlanRecord } from "../../publishing/catalog-records.ts";
import type { PlaceKind } from "../nearby/schemas.ts";
import type { PackageAccess } from "../packages/schemas.ts";

interface PositionColumns {
  lat: number;
  lng: number;
  /** `FLOOR(lat * 100)`. */
  latBucket: GeneratedAlways<number>;
}

interface AreaTable {
  id: string;
  cityId: string;
  /** An AreaListing. */
  listingJson: string;
  /** An AreaRecord. */
  recordJson: string;
  recordHash: string;
  /** Covers what the packages hold. `updatedAt` changes only with it. */
  contentHash: string;
  updatedAt: Date;
}

interface AreaPackageTable {
  areaId: string;
  language: string;
  access: PackageAccess;
  isFree: 0 | 1;
  fileName: string;
  /** A PackageManifest. */
  manifestJson: string;
}

interface RecordingTable {
  id: string;
  /** `area.<id>`, `city.<id>` or `story.<id>`. */
  ownerId: string;
  /** A PublishedTrack or a PublishedVideo. */
  recordJson: string;
}

interface PlaceTable extends PositionColumns {
  /** A catalog id, or an OSM id such as `node/123`. */
  id: string;
  source: "catalog" | "osm";
  /** The catalog file or the OSM extract that supplied the place. */
  collectionId: string | null;
  kind: PlaceKind;
  /** A LocalizedText. */
  nameJson: string;
  cuisine: string | null;
  stars: number | null;
  openingHours: string | null;
  /** A LocalizedText. */
  noteJson: string | null;
  credit: string | null;
  /** Null for an OSM place. */
  recordHash: string | null;
}

interface OsmFacilityTable extends PositionColumns {
  /** An OSM id such as `node/123`. */
  id: string;
  /** The OSM extract that supplied the facility. */
  collectionId: string | null;
  kind: FacilityRecord["kind"];
  /** A LocalizedText. */
  nameJson: string | null;
  isCustomersOnly: 0 | 1;
}

interface PlanTable extends Omit<PlanRecord, "name" | "description"> {
  /** A LocalizedText. */
  nameJson: string;
  /** A LocalizedText. */
  descriptionJson: string;
  sortOrder: number;
  /** A withdrawn plan is not offered, but its receipts are still redeemed. */
  status: "listed" | "withdrawn";
}

export interface CatalogTables {
  /** One row. `version` is a UUID that every publication with a change replaces. */
  catalogVersion: { version: string };
  cities: { id: string; listingJson: string; recordHash: string };
  areas: AreaTable;
  /** The response body of `GET /areas/:id`. */
  areaDocuments: { areaId: string; language: string; body: Buffer };
  areaPackages: AreaPackageTable;
  driveStories: { id: string; collectionId: string; listingJson: string; recordHash: string };
  tracks: RecordingTable;
  videos: RecordingTable;
  /** The audio and video files that each owner offers for free. */
  publicRecordings: { ownerId: string; fileName: string };
  /** The media files that each owner uses. `expiresAt` is set when the owner stops using one. */
  mediaReferences: { ownerId: string; fileName: string; expiresAt: Date | null };
  places: PlaceTable;
  osmFacilities: OsmFacilityTable;
  plans: PlanTable;
}

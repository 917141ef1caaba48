import path from "node:path";
import { FALLBACK_LANGUAGE } from "../../../localized-text.ts";
import { getFileStem } from "../../catalog-files/directory.ts";
import type {
  CatalogRecords,
  CityRecord,
  DriveStoryRecord,
  PlaceRecord,
  PlanRecord,
  RecordCollection,
} from "../../catalog-records.ts";
import { resolveOptionalText, resolveText } from "../definitions/common-fields.ts";
import { getDefinition } from "../definitions/definition-file.ts";
import type { PlaceListFile } from "../definitions/place-definition.ts";
import type { PlanListFile } from "../definitions/plan-definition.ts";
import type { CatalogSource } from "../sources/catalog-source.ts";
import type { CitySource, StoryListSource } from "../sources/content-sources.ts";
import { buildAreaRecord } from "./area-record.ts";
import { buildImageRecord, buildTrackRecord, buildVideoRecord } from "./media-records.ts";

async function buildCityRecord({ file, media }: CitySource, dataDirectory: string): Promise<CityRecord> {
  const definition = getDefinition(file);
  const { id, name, countryCode, center, defaultLanguage, popularity } = definition;
  const context = { dataDirectory, media, definition };
  return {
    id,
    name: resolveText(name, defaultLanguage),
    countryCode,
    center,
    defaultLanguage,
    popularity,
    cover: await buildImageRecord("cover", context),
    guides: await Array.fromAsync(definition.guides, async (guide) => ({
      id: guide.id,
      image: await buildImageRecord(guide.id, context),
      track: await buildTrackRecord(guide, context),
    })),
    videos: await Array.fromAsync(definition.videos, (video) => buildVideoRecord(video, context)),
  };
}

async function buildStoryCollection(
  { file, media }: StoryListSource,
  dataDirectory: string,
): Promise<RecordCollection<DriveStoryRecord>> {
  const definition = getDefinition(file);
  const context = { dataDirectory, media, definition };
  const records = await Array.fromAsync(definition.stories, async (story) => ({
    id: story.id,
    category: story.category,
    anchor: { lat: story.lat, lng: story.lng },
    radiusM: story.radiusM,
    regionCode: definition.regionCode ?? null,
    defaultLanguage: definition.defaultLanguage,
    image: await buildImageRecord(story.id, context),
    track: await buildTrackRecord(story, context),
  }));
  return { id: path.basename(path.resolve(file.path, "..")).toLowerCase(), records };
}

function buildPlaceCollection(file: PlaceListFile): RecordCollection<PlaceRecord> {
  const { credit, places } = getDefinition(file);
  const records = places.map((place) => ({
    id: place.id,
    kind: place.kind,
    name: resolveText(place.name, FALLBACK_LANGUAGE),
    lat: place.lat,
    lng: place.lng,
    cuisine: place.cuisine ?? null,
    stars: place.stars ?? null,
    openingHours: place.openingHours ?? null,
    note: resolveOptionalText(place.note, FALLBACK_LANGUAGE),
    credit: credit ?? null,
  }));
  return { id: getFileStem(file.path), records };
}

function buildPlanRecords(file: PlanListFile): PlanRecord[] {
  return getDefinition(file).plans.map((plan) => ({
    ...plan,
    name: resolveText(plan.name, FALLBACK_LANGUAGE),
    description: resolveText(plan.description, FALLBACK_LANGUAGE),
    durationDays: plan.durationDays ?? null,
  }));
}

/** Stores the media files of a validated `source`. Nothing refers to them until the records are published. */
export async function buildCatalogRecords(
  source: CatalogSource,
  dataDirectory: string,
  reportProgress: (message: string) => void,
): Promise<CatalogRecords> {
  return {
    cities: await Array.fromAsync(source.cities, (city) => buildCityRecord(city, dataDirectory)),
    areas: await Array.fromAsync(source.areas, (area, index) => {
      reportProgress(`Storing media of area ${index + 1}/${source.areas.length}: ${getDefinition(area.file).id}`);
      return buildAreaRecord(area, dataDirectory);
    }),
    driveStoryCollections: await Array.fromAsync(source.storyLists, (stories) =>
      buildStoryCollection(stories, dataDirectory),
    ),
    placeCollections: source.placeLists.map(buildPlaceCollection),
    plans: source.planList ? buildPlanRecords(source.planList) : null,
  };
}

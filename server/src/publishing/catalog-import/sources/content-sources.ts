import path from "node:path";
import { checkAreaIdentifiers, checkUniqueIds, listIds } from "../checks/identifiers.ts";
import { computeAreaRouteLines, type RouteGeometry } from "../checks/route-lines.ts";
import { checkAreaCoordinateOrder } from "../checks/coordinate-order.ts";
import { checkTour } from "../checks/tour-warnings.ts";
import { areaSchemas, type AreaFile } from "../definitions/area-definition.ts";
import { citySchemas, type CityFile } from "../definitions/city-definition.ts";
import { readDefinitionFile } from "../definitions/definition-file.ts";
import { storyListSchemas, type StoryListFile } from "../definitions/story-definition.ts";
import { readAreaMapSource, type AreaMapSource } from "./area-map-source.ts";
import { readMediaSource, type MediaSource } from "./media-source.ts";
import type { ReadContext } from "./read-context.ts";

export interface CitySource {
  file: CityFile;
  media: MediaSource;
}

export interface AreaSource {
  file: AreaFile;
  media: MediaSource;
  map: AreaMapSource;
  routeLinesById: Map<string, RouteGeometry>;
}

export interface StoryListSource {
  file: StoryListFile;
  media: MediaSource;
}

export async function readCitySource(filePath: string, context: ReadContext): Promise<CitySource> {
  const file = await readDefinitionFile(filePath, citySchemas, context.report);
  const { defaultLanguage, guides, videos } = file.partial;
  checkUniqueIds([{ filePath, field: "guides", items: guides }], context.report);
  checkUniqueIds([{ filePath, field: "videos", items: videos }], context.report);

  const ids = { trackIds: guides && listIds(guides), videoIds: listIds(videos) };
  const directory = path.dirname(filePath);
  return { file, media: await readMediaSource({ ...ids, directory, defaultLanguage, isCoverShown: true }, context) };
}

export async function readAreaSource(
  filePath: string,
  cities: CitySource[],
  context: ReadContext,
): Promise<AreaSource> {
  const { report } = context;
  const directory = path.dirname(filePath);
  const file = await readDefinitionFile(filePath, areaSchemas, report);
  const { cityId, defaultLanguage, spots, videos } = file.partial;
  checkAreaIdentifiers(file, report);

  const ids = { trackIds: spots && ["intro", ...listIds(spots)], videoIds: listIds(videos) };
  const media = await readMediaSource({ ...ids, directory, defaultLanguage, isCoverShown: true }, context);
  const map = await readAreaMapSource(directory, context);

  const cityFile = cities.find((city) => city.file.partial.id === cityId)?.file;
  const hasSwappedCoordinates = checkAreaCoordinateOrder({ file, map, cityFile }, report);
  // Distances to a swapped position would only repeat that error in other words.
  if (hasSwappedCoordinates) return { file, media, map, routeLinesById: new Map() };

  checkTour({ file, map, narrations: media.narrations }, report);
  return { file, media, map, routeLinesById: computeAreaRouteLines(file, map.paths?.network, report) };
}

export async function readStoryListSource(filePath: string, context: ReadContext): Promise<StoryListSource> {
  const file = await readDefinitionFile(filePath, storyListSchemas, context.report);
  const { defaultLanguage, stories } = file.partial;

  const ids = { trackIds: stories && listIds(stories), videoIds: [] };
  const directory = path.dirname(filePath);
  return { file, media: await readMediaSource({ ...ids, directory, defaultLanguage, isCoverShown: false }, context) };
}

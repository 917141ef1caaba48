import { readLineFile } from "../../catalog-files/geojson-file.ts";
import type { OsmLine } from "../../path-network/path-network.ts";
import { checkRegionCoordinateOrder, listItemPositions, listLinePositions } from "../checks/coordinate-order.ts";
import { checkCityReferences, checkUniqueFileIds, checkUniqueIds } from "../checks/identifiers.ts";
import { readDefinitionFile } from "../definitions/definition-file.ts";
import { placeListSchemas, type PlaceListFile } from "../definitions/place-definition.ts";
import { planListSchemas, type PlanListFile } from "../definitions/plan-definition.ts";
import { findCatalogLayout } from "./catalog-layout.ts";
import {
  readAreaSource,
  readCitySource,
  readStoryListSource,
  type AreaSource,
  type CitySource,
  type StoryListSource,
} from "./content-sources.ts";
import type { ReadContext } from "./read-context.ts";

export interface CatalogSource {
  cities: CitySource[];
  areas: AreaSource[];
  storyLists: StoryListSource[];
  placeLists: PlaceListFile[];
  planList: PlanListFile | undefined;
  roads: { path: string; lines: OsmLine[] }[];
}

function checkAcrossFiles(source: CatalogSource, { report, publishedCityIds }: ReadContext): void {
  const cityFiles = source.cities.map((city) => city.file);
  const areaFiles = source.areas.map((area) => area.file);
  checkUniqueFileIds(cityFiles, report);
  checkUniqueFileIds(areaFiles, report);
  checkCityReferences({ areaFiles, cityFiles, publishedCityIds }, report);

  const { planList } = source;
  const storyLists = source.storyLists.map(({ file }) => ({
    filePath: file.path,
    field: "stories",
    items: file.partial.stories,
  }));
  const placeLists = source.placeLists.map((file) => ({
    filePath: file.path,
    field: "places",
    items: file.partial.places,
  }));
  checkUniqueIds(storyLists, report);
  checkUniqueIds(placeLists, report);
  if (planList) checkUniqueIds([{ filePath: planList.path, field: "plans", items: planList.partial.plans }], report);

  const cityCenters = cityFiles.flatMap((file) => file.partial.center ?? []);
  const regions = [
    ...storyLists.map(listItemPositions),
    ...placeLists.map(listItemPositions),
    ...source.roads.map(listLinePositions),
  ];
  for (const positions of regions) checkRegionCoordinateOrder(positions, cityCenters, report);
}

/** Reads and checks every file, and writes nothing. The result is complete only if `context.report` has no errors. */
export async function readCatalogSource(rootDirectory: string, context: ReadContext): Promise<CatalogSource> {
  const { report } = context;
  const layout = await findCatalogLayout(rootDirectory, report);
  const [planListPath] = layout.planLists;

  const cities = await Array.fromAsync(layout.cities, (filePath) => readCitySource(filePath, context));
  const source = {
    cities,
    areas: await Array.fromAsync(layout.areas, (filePath) => readAreaSource(filePath, cities, context)),
    storyLists: await Array.fromAsync(layout.storyLists, (filePath) => readStoryListSource(filePath, context)),
    placeLists: await Array.fromAsync(layout.placeLists, (filePath) =>
      readDefinitionFile(filePath, placeListSchemas, report),
    ),
    planList: planListPath ? await readDefinitionFile(planListPath, planListSchemas, report) : undefined,
    roads: await Array.fromAsync(layout.roads, async (filePath) => ({
      path: filePath,
      lines: (await report.collect(() => readLineFile(filePath))) ?? [],
    })),
  };
  checkAcrossFiles(source, context);
  return source;
}

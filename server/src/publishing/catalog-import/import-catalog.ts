import { getFileStem } from "../catalog-files/directory.ts";
import { ProblemReport } from "../catalog-files/problem-report.ts";
import { runPublication, type CatalogStorage } from "../catalog-store/publication.ts";
import { publishCatalog, type CatalogChanges } from "../catalog-store/publish-catalog.ts";
import { buildAreaRoutingSource, updateCatalogTiles, type RoutingSource } from "../routing-tiles/catalog-tiles.ts";
import type { TileStatus } from "../routing-tiles/tile-builder.ts";
import { getDefinition } from "./definitions/definition-file.ts";
import { isImageConverted } from "./media/conversion-cache.ts";
import { assertImageDecodes } from "./media/image-conversion.ts";
import { buildCatalogRecords } from "./records/build-catalog-records.ts";
import { readCatalogSource, type CatalogSource } from "./sources/catalog-source.ts";

interface ImportResult {
  changes: CatalogChanges;
  tileStatus: TileStatus;
  warnings: string[];
}

function listRoutingSources({ areas, roads }: CatalogSource): RoutingSource[] {
  return [
    ...areas.map(({ file, map }) => buildAreaRoutingSource(getDefinition(file).id, map.paths?.lines ?? [])),
    ...roads.map(({ path, lines }): RoutingSource => ({ id: `roads/${getFileStem(path)}`, kind: "roads", lines })),
  ];
}

/** Throws an `OperatorError` that lists every problem before it writes anything. */
export async function importCatalog(
  storage: CatalogStorage,
  directory: string,
  reportProgress: (message: string) => void = () => undefined,
): Promise<ImportResult> {
  const { database, dataDirectory } = storage;

  async function validateImage(imagePath: string): Promise<void> {
    if (!(await isImageConverted(dataDirectory, imagePath))) await assertImageDecodes(imagePath);
  }

  reportProgress(`Validating ${directory}`);
  const report = new ProblemReport(directory);
  const publishedCities = await database.selectFrom("cities").select("id").execute();
  const publishedCityIds = publishedCities.map((city) => city.id);
  const source = await readCatalogSource(directory, { report, validateImage, publishedCityIds });
  report.assertNoErrors();

  const records = await buildCatalogRecords(source, dataDirectory, reportProgress);

  return runPublication(storage, async (publication) => {
    // The tiles come first, so that no catalog row stays locked while they are built.
    reportProgress("Updating routing tiles");
    const tileStatus = await updateCatalogTiles(publication, listRoutingSources(source));

    reportProgress("Publishing");
    const changes = await publishCatalog(publication, records);
    return { changes, tileStatus, warnings: report.getWarnings() };
  });
}

import path from "node:path";
import { range, uniq } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { getDistanceM } from "../../src/geo/distance.ts";
import { interpolatePosition, listSegments } from "../../src/geo/segments.ts";
import { ProblemReport } from "../../src/publishing/catalog-files/problem-report.ts";
import { getDefinition } from "../../src/publishing/catalog-import/definitions/definition-file.ts";
import { assertImageDecodes } from "../../src/publishing/catalog-import/media/image-conversion.ts";
import { readCatalogSource } from "../../src/publishing/catalog-import/sources/catalog-source.ts";

const SAMPLE_DIRECTORY = path.join(import.meta.dirname, "../../dev/sample-catalog");

const report = new ProblemReport(SAMPLE_DIRECTORY);
const { areas } = await readCatalogSource(SAMPLE_DIRECTORY, { report, validateImage: assertImageDecodes });

const routeCases = areas.flatMap(({ file, routeLinesById }) => {
  const { id: areaId, type, spots, routes } = getDefinition(file);
  if (type === "museum") return [];
  return routes.map(({ id, spotIds }) => ({ areaId, id, spotIds, spots, line: routeLinesById.get(id).path }));
});

/** Returns the ids of the spots whose radius a walker on `line` enters, in the order of first entry. */
function listTriggeredSpotIds(line, spots) {
  const positions = listSegments(line).flatMap((segment) => {
    const lengthM = getDistanceM(segment.start, segment.end);
    return range(Math.ceil(lengthM)).map((offsetM) => interpolatePosition(segment, offsetM / lengthM));
  });
  const triggeredSpots = positions.flatMap((position) =>
    spots.filter((spot) => getDistanceM(position, spot) <= spot.triggerRadiusM),
  );
  return uniq(triggeredSpots).map((spot) => spot.id);
}

describe("the sample catalog", () => {
  it("has no error or warning", () => {
    expect(report.formatProblems()).toBe("Errors: 0. Warnings: 0.");
  });

  it.each(routeCases)("triggers the spots of $areaId's route $id in order", ({ line, spots, spotIds }) => {
    expect(listTriggeredSpotIds(line, spots)).toEqual(spotIds);
  });
});

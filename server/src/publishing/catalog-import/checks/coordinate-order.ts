// A swapped position is usually valid on its own: (7.42, 43.73) is in Ethiopia. It is detected by lying far from the
// related positions, and near them once swapped back.
import { convertToPosition } from "../../../geo/coordinates.ts";
import { getDistanceM } from "../../../geo/distance.ts";
import type { Position } from "../../../schemas/position.ts";
import type { ProblemReport } from "../../catalog-files/problem-report.ts";
import type { OsmLine } from "../../path-network/path-network.ts";
import type { AreaFile } from "../definitions/area-definition.ts";
import type { CityFile } from "../definitions/city-definition.ts";
import type { AreaMapSource } from "../sources/area-map-source.ts";
import type { ItemList } from "./identifiers.ts";

/** A position within these distances of the reference is plausible as written. Swapped, Alexandria lands in Cairo. */
const AREA_EXTENT_M = 20_000;
const REGION_EXTENT_M = 500_000;
/** How many times nearer to the reference a position must come when it is swapped back. */
const MIN_DISTANCE_RATIO = 10;
const MAX_SAMPLE_SIZE = 50;
const MAX_LISTED_FIELD_COUNT = 4;

interface PositionField {
  filePath: string;
  field: string;
  position: Position;
}

function listPositions(fields: PositionField[]): Position[] {
  return fields.map((field) => field.position);
}

function isSwapped(position: Position, reference: Position, extentM: number): boolean {
  if (Math.abs(position.lng) > 90) return false;
  const distanceM = getDistanceM(position, reference);
  const swappedDistanceM = getDistanceM({ lat: position.lng, lng: position.lat }, reference);
  return distanceM > extentM && distanceM > swappedDistanceM * MIN_DISTANCE_RATIO;
}

/** Returns the first of the positions that have the most others within `extentM`. */
function findMajorityPosition(positions: (Position | undefined)[], extentM: number): Position | undefined {
  const sample = positions.filter((position) => position !== undefined).slice(0, MAX_SAMPLE_SIZE);
  const neighborCounts = sample.map(
    (position) => sample.filter((other) => getDistanceM(position, other) <= extentM).length,
  );
  return sample[neighborCounts.indexOf(Math.max(...neighborCounts))];
}

/** Reports one line per file, since a swapped GeoJSON file has thousands of swapped positions. */
function reportSwappedFields(fields: PositionField[], report: ProblemReport): void {
  for (const [filePath, [first, ...others]] of Map.groupBy(fields, (field) => field.filePath)) {
    if (!first) continue;
    const { lat, lng } = first.position;
    const otherFields = others.slice(0, MAX_LISTED_FIELD_COUNT).map((other) => other.field);
    if (others.length > otherFields.length) otherFields.push(`${others.length - otherFields.length} more`);
    const suffix = others.length > 0 ? `; likewise ${otherFields.join(", ")}` : "";
    report.addError(
      filePath,
      `${first.field} has latitude and longitude swapped, received lat ${lat} and lng ${lng}${suffix}`,
    );
  }
}

export function listItemPositions({ filePath, field, items = [] }: ItemList<Partial<Position>>): PositionField[] {
  return items.flatMap(({ lat, lng }, index) =>
    lat === undefined || lng === undefined ? [] : { filePath, field: `${field}[${index}]`, position: { lat, lng } },
  );
}

export function listLinePositions(file: { path: string; lines: OsmLine[] }): PositionField[] {
  return file.lines.flatMap((line, lineIndex) =>
    line.geometry.coordinates.map((coordinate, index) => ({
      filePath: file.path,
      field: `features[${lineIndex}].geometry.coordinates[${index}]`,
      position: convertToPosition(coordinate),
    })),
  );
}

/** Returns one list for each of the area's files. */
function listAreaPositions({ path: filePath, partial: area }: AreaFile, map: AreaMapSource): PositionField[][] {
  const { boundary, paths, overlay } = map;
  const positionsByFile = [
    [
      ...(area.center ? [{ filePath, field: "center", position: area.center }] : []),
      ...listItemPositions({ filePath, field: "spots", items: area.spots }),
      ...listItemPositions({ filePath, field: "facilities", items: area.facilities }),
    ],
  ];
  if (boundary) {
    positionsByFile.push(
      boundary.ring.map((position, index) => ({
        filePath: boundary.path,
        field: `coordinates[0][${index}]`,
        position,
      })),
    );
  }
  if (paths) positionsByFile.push(listLinePositions(paths));
  if (overlay) {
    const { swLat, swLng, neLat, neLng } = overlay.bounds;
    positionsByFile.push([
      { filePath: overlay.boundsPath, field: "swLat/swLng", position: { lat: swLat, lng: swLng } },
      { filePath: overlay.boundsPath, field: "neLat/neLng", position: { lat: neLat, lng: neLng } },
    ]);
  }
  return positionsByFile;
}

/** Each file of the area, and its city, has one vote on where the area is. Returns whether the area has an error. */
export function checkAreaCoordinateOrder(
  area: { file: AreaFile; map: AreaMapSource; cityFile: CityFile | undefined },
  report: ProblemReport,
): boolean {
  const { cityFile } = area;
  const cityCenter = cityFile?.partial.center;
  const positionsByFile = listAreaPositions(area.file, area.map);
  const votes = positionsByFile.map((fields) => findMajorityPosition(listPositions(fields), AREA_EXTENT_M));
  const reference = findMajorityPosition([...votes, cityCenter], AREA_EXTENT_M);
  if (!reference) return false;

  if (cityCenter && isSwapped(cityCenter, reference, REGION_EXTENT_M)) {
    reportSwappedFields([{ filePath: cityFile.path, field: "center", position: cityCenter }], report);
  }
  const swappedFields = positionsByFile.flat().filter(({ position }) => isSwapped(position, reference, AREA_EXTENT_M));
  reportSwappedFields(swappedFields, report);
  return swappedFields.length > 0;
}

/** Checks one file of stories, places or roads. The catalog's cities reveal a file that is swapped throughout. */
export function checkRegionCoordinateOrder(
  fields: PositionField[],
  cityCenters: Position[],
  report: ProblemReport,
): void {
  const majority = findMajorityPosition(listPositions(fields), REGION_EXTENT_M);
  if (!majority) return;

  const isNearCity = cityCenters.some((center) => getDistanceM(majority, center) <= REGION_EXTENT_M);
  const mirroredCity = cityCenters.find((center) => isSwapped(majority, center, REGION_EXTENT_M));
  const reference = isNearCity ? majority : (mirroredCity ?? majority);
  const swappedFields = fields.filter(({ position }) => isSwapped(position, reference, REGION_EXTENT_M));
  reportSwappedFields(swappedFields, report);
}

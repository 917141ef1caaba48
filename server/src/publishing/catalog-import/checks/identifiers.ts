import type { ProblemReport } from "../../catalog-files/problem-report.ts";
import type { AreaFile } from "../definitions/area-definition.ts";
import type { CityFile } from "../definitions/city-definition.ts";

interface Identified {
  id?: string;
}

/** The list at `field` of a YAML file. `items` is undefined if the list is unreadable. */
export interface ItemList<Item> {
  filePath: string;
  field: string;
  items: Item[] | undefined;
}

interface IdField extends Identified {
  filePath: string;
  field: string;
}

export function listIds(items: Identified[] = []): string[] {
  return [...new Set(items.flatMap((item) => item.id ?? []))];
}

function checkUniqueFields(idFields: IdField[], report: ProblemReport): void {
  const firstFieldsById = new Map<string, IdField>();
  for (const idField of idFields) {
    if (idField.id === undefined) continue;
    const firstField = firstFieldsById.get(idField.id);
    if (firstField) {
      const firstLocation = `${firstField.field} in ${report.formatPath(firstField.filePath)}`;
      report.addError(idField.filePath, `${idField.field} "${idField.id}" duplicates ${firstLocation}`);
    } else {
      firstFieldsById.set(idField.id, idField);
    }
  }
}

/** Checks that no id occurs twice across `lists`. */
export function checkUniqueIds(lists: ItemList<Identified>[], report: ProblemReport): void {
  const idFields = lists.flatMap(({ filePath, field, items = [] }) =>
    items.map(({ id }, index) => ({ filePath, field: `${field}[${index}].id`, id })),
  );
  checkUniqueFields(idFields, report);
}

export function checkUniqueFileIds(files: (AreaFile | CityFile)[], report: ProblemReport): void {
  const idFields = files.map((file) => ({ filePath: file.path, field: "id", id: file.partial.id }));
  checkUniqueFields(idFields, report);
}

export function checkAreaIdentifiers({ path: filePath, partial: area }: AreaFile, report: ProblemReport): void {
  for (const field of ["spots", "facilities", "routes", "videos"] as const) {
    checkUniqueIds([{ filePath, field, items: area[field] }], report);
  }

  function checkReference(field: string, id: string | undefined, listField: "spots" | "facilities" | "videos"): void {
    const items = area[listField];
    if (id === undefined || items === undefined || items.some((item) => item.id === id)) return;
    report.addError(filePath, `${field} must be an id in ${listField}, received "${id}"`);
  }

  for (const [index, spot] of (area.spots ?? []).entries()) {
    checkReference(`spots[${index}].videoId`, spot.videoId, "videos");
  }
  for (const [index, { startFacilityId, endFacilityId, spotIds = [] }] of (area.routes ?? []).entries()) {
    checkReference(`routes[${index}].startFacilityId`, startFacilityId, "facilities");
    checkReference(`routes[${index}].endFacilityId`, endFacilityId, "facilities");
    for (const [spotIndex, id] of spotIds.entries()) {
      checkReference(`routes[${index}].spotIds[${spotIndex}]`, id, "spots");
    }
  }
}

export function checkCityReferences(
  catalog: { areaFiles: AreaFile[]; cityFiles: CityFile[]; publishedCityIds: string[] | undefined },
  report: ProblemReport,
): void {
  const { areaFiles, cityFiles, publishedCityIds } = catalog;
  const hasUnreadableCity = cityFiles.some((file) => file.partial.id === undefined);
  if (hasUnreadableCity || (cityFiles.length === 0 && !publishedCityIds)) return;

  const cityIds = new Set([...cityFiles.map((file) => file.partial.id), ...(publishedCityIds ?? [])]);
  const constraint = `must be the id of a city in cities/${publishedCityIds ? " or of a published city" : ""}`;
  for (const { path: filePath, partial: area } of areaFiles) {
    if (area.cityId && !cityIds.has(area.cityId)) {
      report.addError(filePath, `cityId ${constraint}, received "${area.cityId}"`);
    }
  }
}

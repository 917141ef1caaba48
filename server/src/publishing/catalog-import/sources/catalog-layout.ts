import path from "node:path";
import {
  filterFiles,
  findFile,
  findRequiredFile,
  GEOJSON_EXTENSIONS,
  listDirectory,
  listSubdirectory,
  YAML_EXTENSIONS,
  type DirectoryEntry,
} from "../../catalog-files/directory.ts";
import type { ProblemReport } from "../../catalog-files/problem-report.ts";

const KNOWN_DIRECTORY_NAMES = ["areas", "cities", "drive-stories", "places", "roads", "images", "narration", "videos"];

/** The paths of the files that define a catalog's content. */
type CatalogLayout = Record<"areas" | "cities" | "storyLists" | "placeLists" | "planLists" | "roads", string[]>;

/** Finds `STEM.yaml` in the root directory itself, and in each directory under `parentName`. */
async function findDefinitions(
  rootEntries: DirectoryEntry[],
  parentName: string,
  stem: string,
  report: ProblemReport,
): Promise<string[]> {
  const filePaths = [await report.collect(() => findFile(rootEntries, stem, YAML_EXTENSIONS))];
  for (const entry of listSubdirectory(rootEntries, parentName)) {
    if (entry.isDirectory) {
      const expectedPath = path.join(entry.path, `${stem}.yaml`);
      filePaths.push(
        await report.collect(() => findRequiredFile(listDirectory(entry.path), expectedPath, YAML_EXTENSIONS)),
      );
    } else {
      report.addWarning(entry.path, `is not imported; expected a directory that holds ${stem}.yaml`);
    }
  }
  return filePaths.filter((filePath) => filePath !== undefined);
}

async function findCollections(
  entries: DirectoryEntry[],
  extensions: string[],
  report: ProblemReport,
): Promise<string[]> {
  const files = filterFiles(entries, extensions);
  const filePaths = [];
  for (const entry of entries) {
    if (files.includes(entry)) filePaths.push(await report.collect(() => findFile(files, entry.stem, extensions)));
    else report.addWarning(entry.path, `is not imported; expected a ${extensions.join(" or ")} file`);
  }
  return filePaths.filter((filePath) => filePath !== undefined);
}

/** `rootDirectory` is a whole catalog, a part of one, or a single area, city or drive story directory. */
export async function findCatalogLayout(rootDirectory: string, report: ProblemReport): Promise<CatalogLayout> {
  const entries = listDirectory(rootDirectory);
  const layout = {
    areas: await findDefinitions(entries, "areas", "area", report),
    cities: await findDefinitions(entries, "cities", "city", report),
    storyLists: await findDefinitions(entries, "drive-stories", "stories", report),
    placeLists: await findCollections(listSubdirectory(entries, "places"), YAML_EXTENSIONS, report),
    planLists: await findCollections(
      entries.filter((entry) => entry.stem === "plans"),
      YAML_EXTENSIONS,
      report,
    ),
    roads: await findCollections(listSubdirectory(entries, "roads"), GEOJSON_EXTENSIONS, report),
  };

  for (const entry of entries) {
    if (entry.isDirectory && !KNOWN_DIRECTORY_NAMES.includes(entry.stem)) {
      report.addWarning(entry.path, `is not imported; expected one of ${KNOWN_DIRECTORY_NAMES.join(", ")}`);
    }
  }
  if (Object.values(layout).flat().length === 0) {
    report.addError(rootDirectory, "holds no catalog file, such as area.yaml, city.yaml or areas/ID/area.yaml");
  }
  return layout;
}

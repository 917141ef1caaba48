import fs from "node:fs";
import path from "node:path";
import { CatalogFileError } from "./catalog-file-error.ts";

/** Hidden files, editor backups, and what Finder, Explorer and Office leave behind. */
const IGNORED_NAME_PATTERN = /^(\.|~\$|__macosx$|thumbs\.db$|desktop\.ini$)|(~|\.bak)$/i;

export const YAML_EXTENSIONS = [".yaml", ".yml"];
export const GEOJSON_EXTENSIONS = [".geojson", ".json"];

/** `stem` and `extension` are trimmed and in lower case, so `Cover.JPG` matches on every file system. */
export interface DirectoryEntry {
  path: string;
  stem: string;
  extension: string;
  isDirectory: boolean;
}

function isDirectory(entryPath: string): boolean {
  return fs.statSync(entryPath, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

export function getFileStem(filePath: string): string {
  return path.parse(filePath).name.trim().toLowerCase().normalize("NFC");
}

export function listDirectory(directory: string): DirectoryEntry[] {
  if (!isDirectory(directory)) throw new CatalogFileError(directory, "no such directory");
  const names = fs.readdirSync(directory).filter((name) => !IGNORED_NAME_PATTERN.test(name));
  return names.toSorted().map((name) => {
    const entryPath = path.join(directory, name);
    const extension = path.extname(name).trim().toLowerCase();
    return { path: entryPath, stem: getFileStem(name), extension, isDirectory: isDirectory(entryPath) };
  });
}

/** Returns no entries if the subdirectory does not exist. */
export function listSubdirectory(entries: DirectoryEntry[], name: string): DirectoryEntry[] {
  const subdirectories = entries.filter((entry) => entry.isDirectory && entry.stem + entry.extension === name);
  return subdirectories.flatMap((subdirectory) => listDirectory(subdirectory.path));
}

export function filterFiles(entries: DirectoryEntry[], extensions: string[]): DirectoryEntry[] {
  return entries.filter((entry) => !entry.isDirectory && extensions.includes(entry.extension));
}

/** Returns the path of the file with `stem` and one of `extensions`. Throws if several match. */
export function findFile(entries: DirectoryEntry[], stem: string, extensions: string[]): string | undefined {
  const [file, duplicate] = filterFiles(entries, extensions).filter((entry) => entry.stem === stem);
  if (file && duplicate) {
    throw new CatalogFileError(file.path, `conflicts with ${path.basename(duplicate.path)}; keep one of the two files`);
  }
  return file?.path;
}

/** Finds the file that has the stem of `expectedPath` and any of `extensions`. */
export function findRequiredFile(entries: DirectoryEntry[], expectedPath: string, extensions: string[]): string {
  const filePath = findFile(entries, path.parse(expectedPath).name, extensions);
  if (!filePath) throw new CatalogFileError(expectedPath, "file is missing");
  return filePath;
}

import { validateCatalog } from "../../src/publishing/catalog-import/validate-catalog.ts";
import { writeDirectory } from "./temporary-files.ts";

export async function findErrors(files, directoryName) {
  return (await validateCatalog(writeDirectory(files, directoryName))).getErrors();
}

export async function findWarnings(files, directoryName) {
  return (await validateCatalog(writeDirectory(files, directoryName))).getWarnings();
}

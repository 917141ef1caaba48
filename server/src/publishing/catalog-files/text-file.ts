import fs from "node:fs/promises";
import { CatalogFileError } from "./catalog-file-error.ts";
import { assertFileSize } from "./file-size.ts";

/** The decoder emits U+FFFD for invalid UTF-8, and NUL appears in UTF-16 and binary files. */
const NON_TEXT_CHARACTERS = ["\uFFFD", "\0"];

/** Returns the text without a byte-order mark, in Unicode NFC, with LF line ends. */
export async function readTextFile(filePath: string, maxSizeMb: number): Promise<string> {
  assertFileSize(filePath, maxSizeMb);
  const text = new TextDecoder().decode(await fs.readFile(filePath));
  if (NON_TEXT_CHARACTERS.some((character) => text.includes(character))) {
    throw new CatalogFileError(filePath, "encoding must be UTF-8; save the file as UTF-8");
  }
  return text.normalize("NFC").replaceAll(/\r*\n|\r/g, "\n");
}

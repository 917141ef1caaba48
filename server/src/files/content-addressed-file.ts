import { createHash, randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

/** 128 bits of SHA-256, in hexadecimal digits. */
const FILE_HASH_LENGTH = 32;

export type FileContent = string | Uint8Array | AsyncIterable<Uint8Array>;

export async function getFileSha256(filePath: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(filePath), hash);
  return hash.digest("hex");
}

/** Writes `<content hash>.<extension>` atomically, and returns that file name. */
export async function writeContentAddressedFile(
  directory: string,
  content: FileContent,
  extension: string,
): Promise<string> {
  await fs.mkdir(directory, { recursive: true });
  const temporaryPath = path.join(directory, `.${randomUUID()}.tmp`);
  try {
    await fs.writeFile(temporaryPath, content);
    const fileName = `${(await getFileSha256(temporaryPath)).slice(0, FILE_HASH_LENGTH)}.${extension}`;
    await fs.rename(temporaryPath, path.join(directory, fileName));
    return fileName;
  } catch (error) {
    await fs.rm(temporaryPath, { force: true });
    throw error;
  }
}

import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { isMediaFileStored, storeMediaFile } from "../../../modules/media/media-store.ts";
import { convertImage, IMAGE_VARIANTS, readImageFile, type ImageVariant } from "./image-conversion.ts";
import { remuxRecording } from "./recording-conversion.ts";
import type { SourceRecording } from "./recordings.ts";

/** The directory holds one entry per conversion of `source`, whose content is the name of the media file. */
function getCacheDirectory(dataDirectory: string, source: Buffer): string {
  const cacheKey = createHash("sha256").update(source).update(JSON.stringify(IMAGE_VARIANTS)).digest("hex");
  return path.join(dataDirectory, "conversion-cache", cacheKey);
}

/** Returns the media file name. Calls `storeFile` only if the entry at `entryPath` names no stored file. */
async function storeOnce(dataDirectory: string, entryPath: string, storeFile: () => Promise<string>): Promise<string> {
  const cachedFileName = existsSync(entryPath) ? await fs.readFile(entryPath, "utf8") : "";
  if (cachedFileName !== "" && isMediaFileStored(dataDirectory, cachedFileName)) return cachedFileName;

  const fileName = await storeFile();
  await fs.mkdir(path.dirname(entryPath), { recursive: true });
  await fs.writeFile(entryPath, fileName);
  return fileName;
}

export async function isImageConverted(dataDirectory: string, imagePath: string): Promise<boolean> {
  return existsSync(getCacheDirectory(dataDirectory, await readImageFile(imagePath)));
}

export async function storeImage(dataDirectory: string, imagePath: string, variant: ImageVariant): Promise<string> {
  const entryPath = path.join(getCacheDirectory(dataDirectory, await readImageFile(imagePath)), variant);
  return storeOnce(dataDirectory, entryPath, async () => {
    const { content, extension } = await convertImage(imagePath, variant);
    return storeMediaFile(dataDirectory, content, extension);
  });
}

export async function storeRecording(dataDirectory: string, recording: SourceRecording): Promise<string> {
  const { extension } = recording;
  const source = await fs.readFile(recording.path);
  const entryPath = path.join(getCacheDirectory(dataDirectory, source), extension);
  return storeOnce(dataDirectory, entryPath, async () =>
    storeMediaFile(dataDirectory, await remuxRecording(source, extension), extension),
  );
}

import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { getMediaDirectory, storeMediaFile } from "../../../modules/media/media-store.ts";
import { convertImage, IMAGE_VARIANTS, readImageFile, type ImageVariant } from "./image-conversion.ts";

/** The directory holds one file per converted variant, whose content is the name of the media file. */
async function getCacheDirectory(dataDirectory: string, imagePath: string): Promise<string> {
  const source = await readImageFile(imagePath);
  const cacheKey = createHash("sha256").update(source).update(JSON.stringify(IMAGE_VARIANTS)).digest("hex");
  return path.join(dataDirectory, "image-cache", cacheKey);
}

async function readCacheEntry(dataDirectory: string, entryPath: string): Promise<string | undefined> {
  const fileName = existsSync(entryPath) ? await fs.readFile(entryPath, "utf8") : "";
  const isStored = fileName !== "" && existsSync(path.join(getMediaDirectory(dataDirectory, "public"), fileName));
  return isStored ? fileName : undefined;
}

export async function isImageConverted(dataDirectory: string, imagePath: string): Promise<boolean> {
  return existsSync(await getCacheDirectory(dataDirectory, imagePath));
}

/** Returns the media file name. Content that was converted before is not decoded again. */
export async function storeImage(dataDirectory: string, imagePath: string, variant: ImageVariant): Promise<string> {
  const cacheDirectory = await getCacheDirectory(dataDirectory, imagePath);
  const entryPath = path.join(cacheDirectory, variant);
  const cachedFileName = await readCacheEntry(dataDirectory, entryPath);
  if (cachedFileName) return cachedFileName;

  const { content, extension } = await convertImage(imagePath, variant);
  const fileName = await storeMediaFile(dataDirectory, content, extension);
  await fs.mkdir(cacheDirectory, { recursive: true });
  await fs.writeFile(entryPath, fileName);
  return fileName;
}

import fs from "node:fs/promises";
import sharp from "sharp";
import { CatalogFileError } from "../../catalog-files/catalog-file-error.ts";
import { assertFileSize } from "../../catalog-files/file-size.ts";

const MAX_IMAGE_SIZE_MB = 50;

/** Includes formats that cannot be decoded, so that they are refused by name. */
export const IMAGE_EXTENSIONS = ".svg .jpg .jpeg .png .webp .avif .gif .tif .tiff .heic .heif .bmp".split(" ");

export const IMAGE_VARIANTS = {
  full: { maxSizePx: 1400, quality: 84 },
  thumbnail: { maxSizePx: 480, quality: 80 },
  overlay: { maxSizePx: 4096, quality: 86 },
};

export type ImageVariant = keyof typeof IMAGE_VARIANTS;

interface ConvertedImage {
  content: Buffer;
  extension: "jpg" | "png";
}

export function readImageFile(filePath: string): Promise<Buffer> {
  assertFileSize(filePath, MAX_IMAGE_SIZE_MB);
  return fs.readFile(filePath);
}

async function encodeImage(source: Buffer, variant: ImageVariant): Promise<ConvertedImage> {
  const { maxSizePx, quality } = IMAGE_VARIANTS[variant];
  // Decoder warnings are tolerated because the JPEGs of some phones always cause one.
  const image = sharp(source, { autoOrient: true, failOn: "error" });
  const { format, hasAlpha } = await image.metadata();
  image.resize(maxSizePx, maxSizePx, { fit: "inside", withoutEnlargement: format !== "svg" });

  if (variant === "overlay" && hasAlpha) return { content: await image.png().toBuffer(), extension: "png" };
  const content = await image.flatten({ background: "white" }).jpeg({ quality, chromaSubsampling: "4:4:4" }).toBuffer();
  return { content, extension: "jpg" };
}

/** The result is upright, in sRGB and has no metadata. Decoding from a buffer keeps an SVG from loading other files. */
export async function convertImage(filePath: string, variant: ImageVariant): Promise<ConvertedImage> {
  const source = await readImageFile(filePath);
  try {
    return await encodeImage(source, variant);
  } catch (error) {
    const cause = (error as Error).message.replace(/\n.*/s, "");
    throw new CatalogFileError(filePath, `image must be a complete JPEG, PNG, WebP or SVG file (${cause})`);
  }
}

export async function assertImageDecodes(filePath: string): Promise<void> {
  await convertImage(filePath, "thumbnail");
}

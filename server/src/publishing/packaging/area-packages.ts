import fs from "node:fs/promises";
import path from "node:path";
import { areaSchema, type Area } from "../../modules/areas/schemas.ts";
import { getPackageDirectory } from "../../modules/packages/package-store.ts";
import type { AreaPackage } from "../../modules/packages/repository.ts";
import type { PackageAccess } from "../../modules/packages/schemas.ts";
import type { TrackPlayback } from "../../modules/tracks/schemas.ts";
import { getArchiveBytes, writeArchive, type ArchiveEntry } from "./tar-archive.ts";

type PackageSizes = Pick<Area, "packageBytes" | "freePackageBytes">;

/** An area in one language. */
export interface AreaContent {
  area: Omit<Area, keyof PackageSizes>;
  playbacks: TrackPlayback[];
}

const MAX_PACKAGE_SIZES = { packageBytes: Number.MAX_SAFE_INTEGER, freePackageBytes: Number.MAX_SAFE_INTEGER };

function listMediaUrls({ area, playbacks }: AreaContent): string[] {
  const urls = [
    area.coverUrl,
    area.thumbnailUrl,
    area.mapOverlay?.imageUrl ?? null,
    area.pathNetworkUrl,
    ...area.spots.flatMap((spot) => [spot.imageUrl, spot.thumbnailUrl]),
    ...area.videos.map((video) => video.posterUrl),
    ...playbacks.map((playback) => playback.mediaUrl),
  ];
  return [...new Set(urls.filter((url) => url !== null))];
}

function createBufferEntry(name: string, content: Buffer): ArchiveEntry {
  return { name, size: content.length, readContent: () => content };
}

async function createMediaEntry(dataDirectory: string, mediaUrl: string): Promise<ArchiveEntry> {
  const filePath = path.join(dataDirectory, mediaUrl);
  const { size } = await fs.stat(filePath);
  return { name: mediaUrl.slice(1), size, readContent: () => fs.readFile(filePath) };
}

/** Every entry except area.json. */
async function createContentEntries(dataDirectory: string, content: AreaContent): Promise<ArchiveEntry[]> {
  const mediaEntries = await Promise.all(listMediaUrls(content).map((url) => createMediaEntry(dataDirectory, url)));
  return [createBufferEntry("tracks.json", Buffer.from(JSON.stringify(content.playbacks))), ...mediaEntries];
}

/**
 * area.json states the sizes of the packages that contain it. It is padded with spaces to the length that it would
 * have with the largest sizes, so that its own length does not depend on them.
 */
function serializeArea(area: AreaContent["area"], entries: Record<PackageAccess, ArchiveEntry[]>): Buffer {
  const validatedArea = areaSchema.parse({ ...area, ...MAX_PACKAGE_SIZES });
  const size = Buffer.byteLength(JSON.stringify(validatedArea));
  const packageSizes: PackageSizes = {
    packageBytes: getArchiveBytes([{ size }, ...entries.full]),
    freePackageBytes: getArchiveBytes([{ size }, ...entries.free]),
  };

  const document = Buffer.alloc(size, " ");
  document.write(JSON.stringify({ ...validatedArea, ...packageSizes }));
  return document;
}

/** Writes the free and the full package. `document` is the area.json of both. */
export async function buildAreaPackages(
  dataDirectory: string,
  { area, playbacks }: AreaContent,
): Promise<{ document: Buffer; packages: AreaPackage[] }> {
  const freePlaybacks = playbacks.filter((playback) => playback.track.isFree);
  const contentEntries = {
    free: await createContentEntries(dataDirectory, { area, playbacks: freePlaybacks }),
    full: await createContentEntries(dataDirectory, { area, playbacks }),
  };
  const document = serializeArea(area, contentEntries);

  async function writePackage(access: PackageAccess): Promise<AreaPackage> {
    const entries = [createBufferEntry("area.json", document), ...contentEntries[access]];
    const { fileName, manifestEntries } = await writeArchive(getPackageDirectory(dataDirectory, area.id), entries);
    return {
      fileName,
      isFree: access === "free" || freePlaybacks.length === playbacks.length,
      manifest: {
        areaId: area.id,
        language: area.language,
        access,
        version: area.updatedAt,
        etag: `"${path.parse(fileName).name}"`,
        packageBytes: getArchiveBytes(entries),
        entries: manifestEntries,
      },
    };
  }

  return { document, packages: [await writePackage("free"), await writePackage("full")] };
}

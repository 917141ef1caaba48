import { z } from "zod";

export const AREA_ENTRY_NAME = "area.json";
export const TRACKS_ENTRY_NAME = "tracks.json";
export const PACKAGE_DIRECTORY = "areas";

const entrySchema = z.object({
  name: z.string().regex(/^([\w-]+\/)*[\w-]+\.[a-z0-9]+$/),
  offset: z.int().nonnegative(),
  size: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

const manifestSchema = z
  .object({
    areaId: z.string(),
    language: z.string(),
    access: z.enum(["free", "full"]),
    version: z.iso.datetime(),
    etag: z.string(),
    packageBytes: z.int(),
    entries: z.array(entrySchema),
  })
  .refine(
    ({ entries, packageBytes }) => entries.every(({ offset, size }) => offset + size <= packageBytes),
    "Every entry must end within packageBytes",
  )
  .refine(
    ({ entries }) => [AREA_ENTRY_NAME, TRACKS_ENTRY_NAME].every((name) => entries.some((entry) => entry.name === name)),
    `entries must include ${AREA_ENTRY_NAME} and ${TRACKS_ENTRY_NAME}`,
  );

export type PackageEntry = z.infer<typeof entrySchema>;
export type PackageManifest = z.infer<typeof manifestSchema>;

export class InvalidPackageError extends Error {
  override readonly name = "InvalidPackageError";
}

export function parseManifest(value: unknown): PackageManifest {
  const result = manifestSchema.safeParse(value);
  if (!result.success) throw new InvalidPackageError(z.prettifyError(result.error));
  return result.data;
}

/**
 * A file is named by its checksum, so versions, languages and areas share their identical files, and bytes of two
 * versions never reach the same file. iOS needs the extension to play audio.
 */
export function getEntryPath({ name, sha256 }: PackageEntry): string {
  return `${PACKAGE_DIRECTORY}/${sha256}${name.slice(name.lastIndexOf("."))}`;
}

export function getNamedEntryPath({ areaId, entries }: PackageManifest, name: string): string {
  const entry = entries.find((candidate) => candidate.name === name);
  if (!entry) throw new InvalidPackageError(`The package of area ${areaId} has no entry named ${name}`);
  return getEntryPath(entry);
}

/** A media entry is named by its URL without the leading slash. */
export function getPathsByMediaUrl({ entries }: PackageManifest): Map<string, string> {
  return new Map(entries.map((entry) => [`/${entry.name}`, getEntryPath(entry)]));
}

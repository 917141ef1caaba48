import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { CommandError } from "../command-error";

export const PLATFORMS = ["ios", "android"] as const;

/** Source map paths start at the repository root. */
const ENTRY_SOURCE = "/index.ts";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|src\/test|src\/(.+\/)?__tests__)\//;

const platformFilesSchema = z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) });
const metadataSchema = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), platformFilesSchema) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

interface BundleSize {
  bytecodeBytes: number;
  assetBytes: number;
}

async function readJsonFile<Content>(filePath: string, schema: z.ZodType<Content>): Promise<Content> {
  return schema.parse(JSON.parse(await readFile(filePath, "utf8")));
}

async function assertProductionSources(sourceMapPath: string): Promise<void> {
  const { sources } = await readJsonFile(sourceMapPath, sourceMapSchema);
  // If Metro changed its path format, the pattern would match nothing and the check would always pass.
  if (!sources.includes(ENTRY_SOURCE)) throw new CommandError(`${sourceMapPath} does not list ${ENTRY_SOURCE}`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new CommandError(`${sourceMapPath} lists development files: ${developmentSources.join(", ")}`);
  }
}

/** Measures one platform of an `expo export --source-maps` output. Rejects if its bundle has development files. */
export async function inspectExport(
  outputDirectory: string,
  platform: (typeof PLATFORMS)[number],
): Promise<BundleSize> {
  const { fileMetadata } = await readJsonFile(path.join(outputDirectory, "metadata.json"), metadataSchema);
  const { bundle, assets } = fileMetadata[platform];
  const bundlePath = path.join(outputDirectory, bundle);
  await assertProductionSources(`${bundlePath}.map`);

  let assetBytes = 0;
  for (const asset of assets) assetBytes += (await stat(path.join(outputDirectory, asset.path))).size;
  return { bytecodeBytes: (await stat(bundlePath)).size, assetBytes };
}

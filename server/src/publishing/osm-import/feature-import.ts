import fs from "node:fs/promises";
import path from "node:path";
import type { Database } from "../../database/connection.ts";
import { STORED_TAG_FILTERS, storeFeatures, type FeatureCounts } from "./feature-store.ts";
import { streamOsmFeatures } from "./osmium.ts";
import { OUTLINE_TAG_FILTERS } from "./tag-rules.ts";
import { scanWays, type WayScan } from "./way-scan.ts";

export interface FeatureImport extends Omit<WayScan, "gateIds"> {
  counts: FeatureCounts;
}

/**
 * Stores the places and facilities of one extract. `osmium export` does the filtering, because `tags-filter` and
 * `check-refs` each allocate over 1 GB of id bitmaps, even for one city.
 */
export async function importFeatures(
  database: Database,
  extract: { id: string; filePath: string },
  workDirectory: string,
): Promise<FeatureImport> {
  const configPath = path.join(workDirectory, "export-config.json");
  await fs.writeFile(configPath, JSON.stringify({ area_tags: OUTLINE_TAG_FILTERS, include_tags: STORED_TAG_FILTERS }));

  const { gateIds, ...missingCounts } = await scanWays(extract.filePath);
  const features = streamOsmFeatures(extract.filePath, ["--config", configPath, "--geometry-types", "point,polygon"]);
  const counts = await storeFeatures(database, { extractId: extract.id, features, gateIds });
  return { counts, ...missingCounts };
}

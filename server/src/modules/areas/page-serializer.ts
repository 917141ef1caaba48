import type { AreaListing } from "../catalog/listings.ts";
import { resolveAreaLanguage, toAreaSummary } from "./responses.ts";
import { areaSummarySchema } from "./schemas.ts";

const PAGE_START = Buffer.from('{"areas":[');
const ITEM_SEPARATOR = Buffer.from(",");

/** Validating and encoding 20 summaries is the largest cost of a list request. An entry ends with its snapshot. */
const summariesByArea = new WeakMap<AreaListing, Record<string, Buffer>>();

function getSerializedSummary(area: AreaListing, requestedLanguage: string): Buffer {
  const language = resolveAreaLanguage(area, requestedLanguage);
  const summariesByLanguage = summariesByArea.get(area) ?? {};
  summariesByArea.set(area, summariesByLanguage);
  summariesByLanguage[language] ??= Buffer.from(JSON.stringify(areaSummarySchema.parse(toAreaSummary(area, language))));
  return summariesByLanguage[language];
}

/** Returns an AreaPage as JSON. */
export function serializeAreaPage(areas: AreaListing[], nextCursor: string | null, language: string): Buffer {
  const parts: Buffer[] = [PAGE_START];
  for (const [index, area] of areas.entries()) {
    if (index > 0) parts.push(ITEM_SEPARATOR);
    parts.push(getSerializedSummary(area, language));
  }
  parts.push(Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`));
  return Buffer.concat(parts);
}

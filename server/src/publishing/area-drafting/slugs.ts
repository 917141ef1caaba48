import slugify from "@sindresorhus/slugify";

/** Leaves room for a numeric suffix within the catalog's limit of 60. */
const MAX_SLUG_LENGTH = 50;

/** Returns undefined for a name with a script that has no transliteration, such as Han. */
export function createSlug(name: string): string | undefined {
  const letters = name.match(/\p{Other_Letter}/gu) ?? [];
  if (letters.some((letter) => slugify(letter) === "")) return undefined;
  return slugify(name, { decamelize: false }).slice(0, MAX_SLUG_LENGTH).replace(/-$/, "") || undefined;
}

/** Returns a function that derives an id from a name, or else from `fallbackId`, and never returns one twice. */
export function createIdGenerator(
  reservedIds: string[] = [],
): (name: string | undefined, fallbackId: string) => string {
  const usedIds = new Set(reservedIds);
  return (name, fallbackId) => {
    const slug = createSlug(name ?? "") ?? fallbackId;
    let id = slug;
    for (let suffix = 2; usedIds.has(id); suffix += 1) id = `${slug}-${suffix}`;
    usedIds.add(id);
    return id;
  };
}

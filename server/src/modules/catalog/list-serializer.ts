const ITEM_SEPARATOR = Buffer.from(",");
const TEXT_ENCODER = new TextEncoder();

interface ListFormat<Listing> {
  /** The response field that holds the items. */
  itemsKey: string;
  /** Returns one of the listing's own languages, so that requests cannot grow the cache beyond the catalog. */
  resolveLanguage: (listing: Listing, requestedLanguage: string) => string;
  /** Returns the validated response item. */
  buildItem: (listing: Listing, language: string) => unknown;
}

/** Returns a JSON object of the items and `otherFields`, which must not be empty. */
type ListSerializer<Listing> = (listings: Listing[], requestedLanguage: string, otherFields: object) => Buffer;

/**
 * Validating and encoding the items is the largest cost of a list request, so the returned function serializes each
 * listing once per language. A cache entry ends with its snapshot.
 */
export function createListSerializer<Listing extends object>(format: ListFormat<Listing>): ListSerializer<Listing> {
  const prefix = Buffer.from(`{"${format.itemsKey}":[`);
  const cachesByLanguage: Record<string, WeakMap<Listing, Uint8Array>> = {};

  function serializeItem(listing: Listing, requestedLanguage: string): Uint8Array {
    const language = format.resolveLanguage(listing, requestedLanguage);
    const cache = (cachesByLanguage[language] ??= new WeakMap());
    const cachedJson = cache.get(listing);
    if (cachedJson) return cachedJson;

    // `Buffer.from` would return a slice of a shared pool, and the cache would retain that whole pool.
    const json = TEXT_ENCODER.encode(JSON.stringify(format.buildItem(listing, language)));
    cache.set(listing, json);
    return json;
  }

  return (listings, requestedLanguage, otherFields) => {
    const parts: Uint8Array[] = [prefix];
    for (const [index, listing] of listings.entries()) {
      if (index > 0) parts.push(ITEM_SEPARATOR);
      parts.push(serializeItem(listing, requestedLanguage));
    }
    parts.push(Buffer.from(`],${JSON.stringify(otherFields).slice("{".length)}`));
    return Buffer.concat(parts);
  };
}

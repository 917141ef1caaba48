import { z } from "zod";
import { createNumberParameter } from "../../schemas/query-parameters.ts";

interface PageQuery {
  /** The offset of the page's first item. Clients treat it as opaque. */
  cursor?: string;
  limit: number;
}

type PageQuerySchema = z.ZodObject<{ cursor: z.ZodOptional<z.ZodString>; limit: z.ZodType<number> }>;

export function createPageQuerySchema(options: { defaultLimit: number; maxLimit: number }): PageQuerySchema {
  return z.object({
    cursor: z
      .string()
      .regex(/^\d{1,7}$/, "must be the nextCursor of the previous page")
      .optional(),
    limit: createNumberParameter(z.int().min(1).max(options.maxLimit)).default(options.defaultLimit),
  });
}

/** `findItems` returns the leading results in order. It may stop after `maxCount` of them. */
export function getPage<Item>(
  { cursor = "0", limit }: PageQuery,
  findItems: (maxCount: number) => Item[],
): { items: Item[]; nextCursor: string | null } {
  const startIndex = Number(cursor);
  const endIndex = startIndex + limit;
  const items = findItems(endIndex + 1);
  return { items: items.slice(startIndex, endIndex), nextCursor: items.length > endIndex ? String(endIndex) : null };
}

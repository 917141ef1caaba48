import { z } from "zod";

/** Normalized to millisecond precision, so that equal instants are equal strings. */
export const timestampSchema = z.iso.datetime({ abort: true }).overwrite((value) => new Date(value).toISOString());

export const clientIdSchema = z.uuid().toLowerCase();

export const imageUrlSchema = z.string().max(500);

export const cursorSchema = z.string().regex(/^\d{1,15}$/, "must be the nextCursor of an earlier response");

export const changeQuerySchema = z.object({
  cursor: cursorSchema
    .default("0")
    .describe("The nextCursor of an earlier response. Omit it to read from the beginning."),
});

export const changePageSchema = z.object({
  nextCursor: z.string().describe("The cursor of the next page or, after the last page, of the next sync."),
  hasMore: z.boolean(),
});

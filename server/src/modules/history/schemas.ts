import { z } from "zod";
import { changePageSchema, clientIdSchema, imageUrlSchema, timestampSchema } from "../../schemas/sync.ts";

const MAX_BATCH_SIZE = 200;

const textSchema = z.string().max(255);

const historyEntrySchema = z
  .object({
    id: clientIdSchema,
    trackId: textSchema.min(1),
    areaId: textSchema.nullable(),
    title: textSchema,
    subtitle: textSchema.nullable(),
    imageUrl: imageUrlSchema.nullable(),
    thumbnailUrl: imageUrlSchema.nullable().default(null),
    durationSec: z.number().min(0),
    positionSec: z.number().min(0),
    playedAt: timestampSchema,
    heardInVisitId: textSchema.nullable(),
    isFree: z.boolean().describe("For display only. Playback checks access against the catalog."),
    language: z.string().max(35),
    updatedAt: timestampSchema,
  })
  .meta({ id: "HistoryEntry" });

export const historyBatchSchema = z.object({ entries: z.array(historyEntrySchema).max(MAX_BATCH_SIZE) });

export const historyPageSchema = changePageSchema
  .extend({ entries: z.array(historyEntrySchema) })
  .meta({ id: "HistoryPage" });

export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;

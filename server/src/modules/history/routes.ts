import { z } from "zod";
import type { App, AppDependencies } from "../../app-types.ts";
import { getUserId } from "../../plugins/authentication.ts";
import { changeQuerySchema } from "../../schemas/sync.ts";
import { listHistoryChanges } from "./repository.ts";
import { historyBatchSchema, historyPageSchema } from "./schemas.ts";
import { saveHistoryEntries } from "./service.ts";

const MAX_BATCH_BODY_BYTES = 1024 * 1024;

export function registerHistoryRoutes(app: App, { database }: AppDependencies): void {
  app.get(
    "/history",
    {
      config: { authentication: "account" },
      schema: {
        summary: "List the history entries that changed after a cursor",
        querystring: changeQuerySchema,
        response: { 200: historyPageSchema },
      },
    },
    (request) => listHistoryChanges(database, getUserId(request), request.query.cursor),
  );

  app.post(
    "/history",
    {
      config: { authentication: "account" },
      bodyLimit: MAX_BATCH_BODY_BYTES,
      schema: {
        summary: "Save history entries; for each id the later updatedAt wins",
        body: historyBatchSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await saveHistoryEntries(database, getUserId(request), request.body.entries);
      return reply.code(204).send();
    },
  );
}

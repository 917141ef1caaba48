import { sql } from "kysely";
import { z } from "zod";
import type { App, AppDependencies } from "../../app-types.ts";

export function registerHealthRoutes(app: App, { database }: AppDependencies): void {
  app.get(
    "/health",
    {
      config: { authentication: "public", rateLimit: false },
      schema: {
        summary: "Check the server and its database",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      await sql`SELECT 1`.execute(database);
      return { status: "ok" as const };
    },
  );
}

import type { App, AppDependencies } from "../../app-types.ts";
import { languageQuerySchema } from "../../schemas/query-parameters.ts";
import { listPlans } from "./repository.ts";
import { planListSchema } from "./schemas.ts";

export function registerPlanRoutes(app: App, { database, paymentVerifier }: AppDependencies): void {
  app.get(
    "/plans",
    {
      config: { authentication: "public" },
      schema: { summary: "List the plans", querystring: languageQuerySchema, response: { 200: planListSchema } },
    },
    async (request) => ({
      isPurchasable: paymentVerifier !== undefined,
      plans: await listPlans(database, request.query.language),
    }),
  );
}

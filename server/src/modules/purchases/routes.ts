import type { App, AppDependencies } from "../../app-types.ts";
import { getUserId } from "../../plugins/authentication.ts";
import { entitlementSchema } from "../entitlements/schemas.ts";
import { purchaseBodySchema } from "./schemas.ts";
import { redeemReceipt } from "./service.ts";

export function registerPurchaseRoutes(app: App, dependencies: AppDependencies): void {
  app.post(
    "/purchases",
    {
      schema: {
        summary: "Redeem a receipt; a repeated receipt grants nothing more",
        body: purchaseBodySchema,
        response: { 200: entitlementSchema },
      },
    },
    (request) => redeemReceipt(dependencies, getUserId(request), request.body),
  );
}

import type { App, AppDependencies } from "../../app-types.ts";
import { getUserId } from "../../plugins/authentication.ts";
import { entitlementSchema } from "./schemas.ts";
import { getEntitlement } from "./service.ts";

export function registerEntitlementRoutes(app: App, { database }: AppDependencies): void {
  app.get(
    "/entitlement",
    { schema: { summary: "Get the user's membership and area unlocks", response: { 200: entitlementSchema } } },
    (request) => getEntitlement(database, getUserId(request)),
  );
}

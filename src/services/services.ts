import type { AuthService } from "./account/auth-service";
import type { SessionService } from "./account/session-service";
import type { CatalogService } from "./catalog/catalog-service";
import type { ConnectivityService } from "./connectivity/connectivity-service";
import type { EntitlementService } from "./membership/entitlement-service";
import type { PurchaseService } from "./membership/purchase-service";
import type { ServiceContext } from "./service-context";
import type { SettingsService } from "./settings/settings-service";

export interface Services extends ServiceContext {
  auth: AuthService;
  catalog: CatalogService;
  connectivity: ConnectivityService;
  entitlement: EntitlementService;
  purchases: PurchaseService;
  session: SessionService;
  settings: SettingsService;
}

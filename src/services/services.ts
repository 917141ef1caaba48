import type { CatalogService } from "./catalog/catalog-service";
import type { ConnectivityService } from "./connectivity/connectivity-service";
import type { ServiceContext } from "./service-context";
import type { SettingsService } from "./settings/settings-service";

export interface Services extends ServiceContext {
  catalog: CatalogService;
  connectivity: ConnectivityService;
  settings: SettingsService;
}

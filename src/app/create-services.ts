import type { Adapters } from "@/adapters/adapters";
import { createCatalogService } from "@/services/catalog/catalog-service";
import { createConnectivityService } from "@/services/connectivity/connectivity-service";
import type { Services } from "@/services/services";
import { createSettingsService } from "@/services/settings/settings-service";
import { createServiceContext } from "./create-service-context";

export async function createServices(adapters: Adapters): Promise<Services> {
  const context = await createServiceContext(adapters);
  const settings = await createSettingsService(context);
  const connectivity = createConnectivityService(context);
  const catalog = createCatalogService(context);

  return { ...context, catalog, connectivity, settings };
}

import type { Adapters } from "@/adapters/adapters";
import { createAuthService } from "@/services/account/auth-service";
import { createSessionService } from "@/services/account/session-service";
import { clearActivityOnSignOut } from "@/services/account/sign-out-cleanup";
import { createUserDataRegistry } from "@/services/account/user-data-registry";
import { createCatalogService } from "@/services/catalog/catalog-service";
import { createConnectivityService } from "@/services/connectivity/connectivity-service";
import { createDownloadService } from "@/services/downloads/download-service";
import { createPackageStore } from "@/services/downloads/package-store";
import { createTrackStore } from "@/services/downloads/track-store";
import { createHistoryService } from "@/services/history/history-service";
import { createEntitlementService } from "@/services/membership/entitlement-service";
import { createPurchaseService } from "@/services/membership/purchase-service";
import type { Services } from "@/services/services";
import { createSettingsService } from "@/services/settings/settings-service";
import { createLegService } from "@/services/trip/leg-service";
import { createTripDownloadService } from "@/services/trip/trip-download-service";
import { createTripService } from "@/services/trip/trip-service";
import { createWalkingService } from "@/services/walking/walking-service";
import { createGuideServices } from "./create-guide-services";
import { createServiceContext } from "./create-service-context";

export async function createServices(adapters: Adapters): Promise<Services> {
  const context = await createServiceContext(adapters);
  const settings = await createSettingsService(context);
  const connectivity = createConnectivityService(context);
  const userData = createUserDataRegistry();
  const session = await createSessionService(context, { connectivity, userData });
  const entitlement = await createEntitlementService(context, { session });
  const auth = createAuthService(context, { entitlement, session, userData });
  const purchases = createPurchaseService(context, { auth, entitlement, session });
  const packages = await createPackageStore(context);
  const tracks = await createTrackStore(context);
  const downloads = await createDownloadService(context, { connectivity, entitlement, packages, tracks });
  const catalog = createCatalogService(context, { packages, tracks });
  const guideServices = await createGuideServices(context, { catalog, downloads, entitlement, settings });
  const walking = createWalkingService(context, { catalog, connectivity, settings });
  const history = createHistoryService(context, { auth, historyRecorder: guideServices.historyRecorder, session });
  const trips = await createTripService(context, { auth, session });
  const legs = createLegService(context);
  const { driveStories } = guideServices;
  const tripDownloads = await createTripDownloadService(context, {
    catalog,
    connectivity,
    downloads,
    driveStories,
    legs,
  });
  clearActivityOnSignOut({ ...guideServices, session });

  return {
    ...context,
    ...guideServices,
    auth,
    catalog,
    downloads,
    entitlement,
    history,
    legs,
    purchases,
    session,
    settings,
    tripDownloads,
    trips,
    walking,
  };
}

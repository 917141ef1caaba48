import type { Area } from "@/api/types";
import { latestFixAtom } from "@/atoms/location-atoms";
import { guidanceAtom, walkingDestinationIdAtom } from "@/atoms/walking-atoms";
import { isFixAccurate, isFixFresh, type LocationFix } from "@/domain/location/fix";
import {
  getRouteGuidance,
  getStraightLineGuidance,
  hasArrived,
  hasLeftPath,
  type WalkingDestination,
} from "@/domain/walking/guidance";
import type { CatalogService } from "../catalog/catalog-service";
import type { ConnectivityService } from "../connectivity/connectivity-service";
import type { ServiceContext } from "../service-context";
import type { SettingsService } from "../settings/settings-service";
import { createWalkPlanner, type WalkPlan } from "./walk-planner";

export interface WalkingService {
  /** Loads the area's path network ahead of use, so that directions survive a later loss of signal. */
  preloadPaths: (area: Area) => void;
  /** Guides the user to the nearest of `destinations`, for as long as fixes arrive. */
  startNavigation: (area: Area, destinations: WalkingDestination[]) => void;
  stopNavigation: () => void;
  setAvoidSteps: (avoidSteps: boolean) => Promise<void>;
}

interface Dependencies {
  catalog: CatalogService;
  connectivity: ConnectivityService;
  settings: SettingsService;
}

interface Navigation {
  area: Area;
  destinations: WalkingDestination[];
  plan: WalkPlan | null;
  /** The plan starts from an inaccurate fix, so the first accurate one replaces it. */
  isPlanProvisional: boolean;
  isPlanning: boolean;
}

export function createWalkingService(
  context: ServiceContext,
  { catalog, connectivity, settings }: Dependencies,
): WalkingService {
  const { adapters, store, reportError } = context;
  const planner = createWalkPlanner(context, catalog);
  let activeNavigation: Navigation | null = null;

  function getFreshFix(): LocationFix | null {
    const fix = store.get(latestFixAtom);
    return fix && isFixFresh(fix, adapters.clock.getNowMs()) ? fix : null;
  }

  function updateGuidance({ route, destination, needsConnection }: WalkPlan, fix: LocationFix): void {
    const guidance = route ? getRouteGuidance(route, fix) : getStraightLineGuidance(fix, destination, needsConnection);
    const isComplete = isFixAccurate(fix) && hasArrived(guidance, destination);
    if (isComplete) activeNavigation = null;
    store.set(guidanceAtom, isComplete ? { kind: "arrived" } : guidance);
  }

  async function planNavigation(navigation: Navigation): Promise<void> {
    const fix = getFreshFix();
    if (!fix || navigation.isPlanning) return;
    if (!navigation.plan) store.set(guidanceAtom, { kind: "routing" });

    navigation.isPlanning = true;
    const plan = await planner.planWalk(navigation.area, { lat: fix.lat, lng: fix.lng }, navigation.destinations);
    navigation.isPlanning = false;
    if (navigation !== activeNavigation) return;

    navigation.plan = plan;
    navigation.isPlanProvisional = !isFixAccurate(fix);
    // Rerouting keeps the destination, even when another has become nearer.
    if (!navigation.isPlanProvisional) navigation.destinations = [plan.destination];
    store.set(walkingDestinationIdAtom, plan.destination.id);
    updateGuidance(plan, getFreshFix() ?? fix);
  }

  function requestPlan(): void {
    if (activeNavigation) planNavigation(activeNavigation).catch(reportError);
  }

  function followPlan(plan: WalkPlan, fix: LocationFix): void {
    updateGuidance(plan, fix);
    // Without a route, moving away from the origin may have brought a path into range.
    if (hasLeftPath(plan.route?.path ?? [plan.origin], fix)) requestPlan();
  }

  function handleFix(): void {
    const fix = getFreshFix();
    if (!activeNavigation || !fix) return;
    const { plan, isPlanProvisional } = activeNavigation;
    if (plan && !isFixAccurate(fix)) return;

    if (!plan || isPlanProvisional) requestPlan();
    else followPlan(plan, fix);
  }

  function startNavigation(area: Area, destinations: WalkingDestination[]): void {
    const [onlyDestination] = destinations.length === 1 ? destinations : [];
    activeNavigation = { area, destinations, plan: null, isPlanProvisional: false, isPlanning: false };
    store.set(walkingDestinationIdAtom, onlyDestination?.id ?? null);
    store.set(guidanceAtom, { kind: "locating" });
    requestPlan();
  }

  store.sub(latestFixAtom, handleFix);
  connectivity.subscribeToRetry(() => {
    if (activeNavigation?.plan?.needsConnection) requestPlan();
  });

  return {
    preloadPaths: (area) => void planner.loadPathGraph(area),
    startNavigation,
    stopNavigation() {
      activeNavigation = null;
      store.set(guidanceAtom, null);
      store.set(walkingDestinationIdAtom, null);
    },
    async setAvoidSteps(avoidSteps) {
      await settings.updateSettings({ avoidSteps });
      if (activeNavigation) startNavigation(activeNavigation.area, activeNavigation.destinations);
    },
  };
}

import { useAtomValue } from "jotai";
import { useEffect, type ReactNode } from "react";
import { locationPermissionsAtom } from "@/atoms/location-atoms";
import { GuideMap } from "@/components/guide/guide-map";
import { GuideSpotList } from "@/components/guide/guide-spot-list";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { GuideMapSkeleton } from "@/components/skeletons/guide-map-skeleton";
import { ScreenFallback } from "@/components/status/screen-fallback";
import type { ScreenProps } from "@/constants/routes";
import { useArea } from "@/hooks/area/useArea";

export function GuideMapScreen({ navigation, route: { params } }: ScreenProps<"GuideMap">): ReactNode {
  const areaQuery = useArea(params.areaId);
  const hasLocationPermission = useAtomValue(locationPermissionsAtom).foreground === "granted";
  const activeRoute = areaQuery.data?.routes.find(({ id }) => id === params.routeId);
  const isMapShown = areaQuery.data !== undefined && hasLocationPermission;

  // The map has selected the linked spot by now. Without the parameter, a later link to the same spot is a change.
  useEffect(() => {
    if (isMapShown && params.spotId !== undefined) navigation.setParams({ spotId: undefined });
  }, [isMapShown, navigation, params.spotId]);

  if (!areaQuery.data) return <ScreenFallback query={areaQuery} skeleton={<GuideMapSkeleton />} />;

  if (isMapShown) {
    return (
      <GuideMap
        key={params.areaId}
        area={areaQuery.data}
        route={activeRoute}
        linkedSpotId={params.spotId}
        onRouteChange={(routeId) => navigation.setParams({ routeId })}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={areaQuery.data.name} />}>
      <GuideSpotList area={areaQuery.data} route={activeRoute} />
    </Screen>
  );
}

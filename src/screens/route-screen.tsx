import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/form/button";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { RouteStops } from "@/components/route/route-stops";
import { RowListSkeleton } from "@/components/skeletons/row-list-skeleton";
import { ScreenFallback } from "@/components/status/screen-fallback";
import type { ScreenProps } from "@/constants/routes";
import { useArea } from "@/hooks/area/useArea";
import { useOpenGuide } from "@/hooks/area/useOpenGuide";
import { NotFoundScreen } from "./not-found-screen";

export function RouteScreen({ route: { params } }: ScreenProps<"Route">): ReactNode {
  const { t } = useTranslation();
  const openGuide = useOpenGuide();
  const areaQuery = useArea(params.areaId);
  const area = areaQuery.data;
  if (!area) return <ScreenFallback query={areaQuery} skeleton={<RowListSkeleton headerHeight={380} />} />;

  const route = area.routes.find(({ id }) => id === params.routeId);
  if (!route) return <NotFoundScreen />;

  return (
    <Screen
      header={<ScreenHeader title={route.name} />}
      footer={<Button icon="walk" label={t("route.start")} onPress={() => openGuide(area, route.id)} />}
    >
      <RouteStops area={area} route={route} />
    </Screen>
  );
}

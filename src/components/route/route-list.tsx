import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Route } from "@/api/types";
import { AUDIENCE_ICONS } from "@/constants/route-audiences";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useFormatters } from "@/hooks/app/useFormatters";
import { joinCaption } from "@/utils/format";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { RowGroup } from "../layout/row-group";
import { SectionHeader } from "../layout/section-header";

interface Props {
  routes: Route[];
}

export function RouteList({ routes }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDuration } = useFormatters();
  if (routes.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t("area.routes")} />
      <RowGroup>
        {routes.map((route) => (
          <ListRow
            key={route.id}
            title={route.name}
            caption={joinCaption(
              t(`route.audiences.${route.audience}`),
              formatDuration(route.durationMin * 60),
              t("area.spotCount", { count: route.spotIds.length }),
            )}
            leading={<IconCircle icon={AUDIENCE_ICONS[route.audience]} />}
            hasChevron
            onPress={() => navigation.navigate("Route", { areaId: route.areaId, routeId: route.id })}
          />
        ))}
      </RowGroup>
    </View>
  );
}

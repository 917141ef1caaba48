import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Area, Route, Spot } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { AUDIENCE_ICONS } from "@/constants/route-audiences";
import { getNarrationDurationSec } from "@/domain/catalog/narration-duration";
import { useFormatters } from "@/hooks/app/useFormatters";
import { Badge } from "../layout/badge";
import { Card } from "../layout/card";
import { FactRow } from "../layout/fact-row";
import { RouteMap } from "./route-map";

interface Props {
  area: Area;
  route: Route;
  stops: Spot[];
}

export function RouteSummary({ area, route, stops }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const facts = [
    { label: t("area.spots"), value: String(stops.length) },
    { label: t("area.duration"), value: formatDuration(route.durationMin * 60) },
    { label: t("area.walk"), value: formatDistance(route.distanceM) },
    { label: t("route.audio"), value: formatDuration(getNarrationDurationSec(stops, area.tracks)) },
  ];

  return (
    <Card>
      <RouteMap area={area} route={route} stops={stops} />
      <FactRow facts={facts} />
      <View style={styles.badges}>
        <Badge icon={AUDIENCE_ICONS[route.audience]} label={t(`route.audiences.${route.audience}`)} />
        <Badge
          tone="neutral"
          icon={route.hasSteps ? "stairs" : "check"}
          label={t(route.hasSteps ? "route.hasSteps" : "route.noSteps")}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
});

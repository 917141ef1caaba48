import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { NearbyPlace } from "@/api/nearby";
import { SPACING } from "@/constants/layout";
import { STOP_KIND_ICONS } from "@/constants/stop-kinds";
import { useFormatters } from "@/hooks/app/useFormatters";
import { joinCaption } from "@/utils/format";
import { Button } from "../form/button";
import { AppText } from "../layout/app-text";
import { Badge } from "../layout/badge";
import { Card } from "../layout/card";
import { IconCircle } from "../layout/icon-circle";
import { formatCuisine, formatOpeningHours } from "./place-text";

interface Props {
  place: NearbyPlace;
  /** The day already has a stop at this place. */
  isPlanned: boolean;
  onAdd: () => void;
}

export function PlaceRow({ place, isPlanned, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { kind, name, distanceM, cuisine, stars, openingHours, note, isRecommended } = place;
  const caption = joinCaption(
    formatDistance(distanceM),
    cuisine !== null && formatCuisine(t, cuisine),
    stars !== null && t("nearby.stars", { count: stars }),
  );

  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <IconCircle icon={STOP_KIND_ICONS[kind]} />
        <View style={styles.text}>
          <AppText variant="row">{name}</AppText>
          <AppText variant="caption">{caption}</AppText>
          {openingHours !== null && <AppText variant="caption">{formatOpeningHours(t, openingHours)}</AppText>}
          {note !== null && (
            <AppText variant="caption" color="onSurface">
              {note}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.footer}>
        {isRecommended && <Badge tone="accent" icon="star" label={t("nearby.recommended")} />}
        <Button
          variant={isPlanned ? "outlined" : "tonal"}
          icon={isPlanned ? "check" : "plus"}
          label={t(isPlanned ? "nearby.addAgain" : "nearby.add")}
          aria-label={t(isPlanned ? "nearby.addAgainLabel" : "nearby.addLabel", { name })}
          onPress={onAdd}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  summary: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.xs },
  button: { marginLeft: "auto", paddingHorizontal: 10 },
});

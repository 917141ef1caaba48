import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import type { NearbyPlace } from "@/api/nearby";
import { SPACING } from "@/constants/layout";
import { STOP_KIND_ICONS } from "@/constants/stop-kinds";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useIs24Hour } from "@/hooks/app/useIs24Hour";
import { joinCaption } from "@/utils/format";
import { InlineButton } from "../form/inline-button";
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
  const is24Hour = useIs24Hour();
  const { formatDistance } = useFormatters();
  const { kind, name, distanceM, cuisine, stars, openingHours, note, isRecommended } = place;
  const caption = joinCaption(
    cuisine !== null && formatCuisine(t, cuisine),
    stars !== null && t("nearby.stars", { count: stars }),
  );

  return (
    <Card>
      <View accessible style={styles.summary}>
        <IconCircle icon={STOP_KIND_ICONS[kind]} />
        <View style={styles.text}>
          <View style={styles.heading}>
            <AppText variant="row" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="captionStrong" color="onSurfaceVariant">
              {formatDistance(distanceM)}
            </AppText>
          </View>
          {caption !== "" && <AppText variant="caption">{caption}</AppText>}
          {openingHours !== null && (
            <AppText variant="caption">{formatOpeningHours(t, openingHours, is24Hour)}</AppText>
          )}
          {note !== null && (
            <AppText variant="caption" color="onSurface">
              {note}
            </AppText>
          )}
        </View>
      </View>
      <Divider bold />
      <View style={styles.footer}>
        {isRecommended && (
          <View style={styles.badge}>
            <Badge tone="accent" icon="star" label={t("nearby.recommended")} />
          </View>
        )}
        <View style={styles.action}>
          <InlineButton
            icon={isPlanned ? "check-circle" : "plus-circle"}
            label={t(isPlanned ? "nearby.addAgain" : "nearby.add")}
            aria-label={t(isPlanned ? "nearby.addAgainLabel" : "nearby.addLabel", { name })}
            onPress={onAdd}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: 2, justifyContent: "center" },
  heading: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  name: { flex: 1 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  badge: { paddingVertical: SPACING.sm },
  action: { marginLeft: "auto" },
});

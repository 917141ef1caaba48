import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { NearbyPlace } from "@/api/nearby";
import { SPACING } from "@/constants/layout";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useIs24Hour } from "@/hooks/app/useIs24Hour";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { InlineButton } from "../form/inline-button";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { Icon } from "../layout/icon";
import { IconCircle } from "../layout/icon-circle";
import { getPlaceIcon } from "./place-icon";
import { formatCuisine, formatOpeningHours } from "./place-text";
import { StarRating } from "./star-rating";

const ICON_SIZE = 48;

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
  const isNarrow = useIsNarrowLayout();
  const { name, distanceM, cuisine, stars, openingHours, note, isRecommended } = place;

  return (
    <Card style={styles.card}>
      {!isNarrow && <IconCircle icon={getPlaceIcon(place)} size={ICON_SIZE} />}
      <View style={styles.content}>
        <View accessible style={styles.summary}>
          {isRecommended && (
            <AppText variant="label" color="tertiary">
              {t("nearby.recommended")}
            </AppText>
          )}
          <AppText variant="row">{name}</AppText>
          {stars !== null && <StarRating starCount={stars} />}
          {cuisine !== null && <AppText variant="caption">{formatCuisine(t, cuisine)}</AppText>}
          {openingHours !== null && (
            <AppText variant="caption">{formatOpeningHours(t, openingHours, is24Hour)}</AppText>
          )}
          {note !== null && (
            <AppText variant="caption" color="onSurface">
              {note}
            </AppText>
          )}
        </View>
        <View style={styles.footer}>
          <Icon name="map-marker-outline" size={16} color="onSurfaceVariant" />
          <AppText variant="captionStrong" color="onSurfaceVariant" style={styles.distance}>
            {formatDistance(distanceM)}
          </AppText>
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
  card: { flexDirection: "row", gap: SPACING.md, padding: SPACING.md, paddingBottom: 0 },
  content: { flex: 1 },
  summary: { gap: 2 },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 2 },
  distance: { marginRight: "auto" },
});

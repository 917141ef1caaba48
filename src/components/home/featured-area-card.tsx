import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import type { AreaSummary } from "@/api/types";
import { resumableVisitAtom } from "@/atoms/visit-atoms";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { getDistanceM } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useFontScale } from "@/hooks/app/useFontScale";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useOpenGuide } from "@/hooks/area/useOpenGuide";
import { joinCaption } from "@/utils/format";
import { AccessBadge } from "../area/access-badge";
import { formatSpotCount } from "../area/area-captions";
import { Button } from "../form/button";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Badge } from "../layout/badge";
import { MediaImage } from "../layout/media-image";
import { TextScrim } from "../layout/text-scrim";

export const FEATURED_CARD_HEIGHT = 240;
// At the default text size.
const MIN_TEXT_WIDTH = 130;
const MIN_UNSHADED_HEIGHT = 64;

interface Props {
  area: AreaSummary;
  userPosition: Position | null;
  isUserInArea: boolean;
}

/** The card's button lies behind the text, so that Start is its sibling and not its child. */
export function FeaturedAreaCard({ area, userPosition, isUserInArea }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openGuide = useOpenGuide();
  const fontScale = useFontScale();
  const isDark = useTheme().dark;
  const hasVisitStarted = useAtomValue(resumableVisitAtom)?.areaId === area.id;
  const { formatDistance, formatDuration } = useFormatters();
  const remoteLocation = userPosition ? formatDistance(getDistanceM(userPosition, area.center)) : area.cityName;
  const location = isUserInArea ? t("home.youAreHere") : remoteLocation;
  const caption = joinCaption(formatSpotCount(t, area), formatDuration(area.visitDurationMin * 60));

  return (
    <View style={styles.card}>
      <Touchable
        role="button"
        aria-label={joinCaption(area.name, location, caption)}
        onPress={() => navigation.navigate("AreaDetail", { areaId: area.id })}
        style={StyleSheet.absoluteFill}
      >
        <MediaImage url={area.coverUrl} style={StyleSheet.absoluteFill} />
      </Touchable>
      <View aria-hidden style={[styles.badges, { minHeight: MIN_UNSHADED_HEIGHT * fontScale }]}>
        <Badge tone="surface" icon={isUserInArea ? "crosshairs-gps" : "map-marker"} label={location} />
        <AccessBadge area={area} />
      </View>
      <TextScrim style={styles.footer}>
        <View aria-hidden style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="title" color="onImage" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.title}>
            {area.name}
          </AppText>
          <AppText variant="caption" color="onImage">
            {caption}
          </AppText>
        </View>
        {isUserInArea && !hasVisitStarted && (
          <Button
            variant={isDark ? "filled" : "outlined"}
            icon="headphones"
            label={t("home.start")}
            aria-label={t("home.startArea", { areaName: area.name })}
            onPress={() => openGuide(area)}
          />
        )}
      </TextScrim>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: FEATURED_CARD_HEIGHT,
    justifyContent: "space-between",
    borderRadius: BORDER_RADIUS,
    overflow: "hidden",
  },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: SPACING.xs,
    padding: SPACING.md,
    pointerEvents: "none",
  },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: SPACING.sm },
  title: { fontSize: 22, lineHeight: 28 },
  text: { flex: 1, pointerEvents: "none" },
});

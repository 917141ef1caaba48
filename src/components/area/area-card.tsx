import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { AreaSummary } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { getDistanceM } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useIsDownloaded } from "@/hooks/downloads/useIsDownloaded";
import { joinCaption } from "@/utils/format";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Badge } from "../layout/badge";
import { Card } from "../layout/card";
import { MediaImage } from "../layout/media-image";
import { AccessBadge } from "./access-badge";
import { formatSpotCount, formatTypeAndCity } from "./area-captions";

export const AREA_CARD_HEIGHT = 96;

interface Props {
  area: AreaSummary;
  /** Adds the distance from this position. */
  userPosition?: Position | null;
}

export function AreaCard({ area, userPosition }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatters();
  const isDownloaded = useIsDownloaded(area.id);

  return (
    <Touchable role="button" onPress={() => navigation.navigate("AreaDetail", { areaId: area.id })}>
      <Card style={styles.card}>
        <MediaImage url={area.thumbnailUrl} style={styles.image} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="row" numberOfLines={3} style={styles.title}>
              {area.name}
            </AppText>
            {userPosition && (
              <AppText variant="captionStrong" color="onSurfaceVariant">
                {formatDistance(getDistanceM(userPosition, area.center))}
              </AppText>
            )}
          </View>
          <AppText variant="caption">{joinCaption(formatTypeAndCity(t, area), formatSpotCount(t, area))}</AppText>
          <View style={styles.badges}>
            <AccessBadge area={area} />
            {isDownloaded && <Badge icon="check-circle" label={t("area.downloaded")} />}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", minHeight: AREA_CARD_HEIGHT },
  image: { width: "27%" },
  text: { flex: 1, justifyContent: "center", gap: 2, padding: SPACING.md },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xs },
});

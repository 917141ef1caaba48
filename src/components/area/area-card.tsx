import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { AreaSummary } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { getDistanceM } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useFormatters } from "@/hooks/app/useFormatters";
import { joinCaption } from "@/utils/format";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { MediaImage } from "../layout/media-image";
import { AccessBadge } from "./access-badge";
import { formatTypeAndCity } from "./area-captions";
import { DownloadBadge } from "./download-badge";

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
  const distance = userPosition && formatDistance(getDistanceM(userPosition, area.center));

  return (
    <Touchable role="button" onPress={() => navigation.navigate("AreaDetail", { areaId: area.id })}>
      <Card style={styles.card}>
        <MediaImage url={area.thumbnailUrl} style={styles.image} />
        <View style={styles.text}>
          <AppText variant="row" numberOfLines={3}>
            {area.name}
          </AppText>
          <AppText variant="caption">{joinCaption(distance, formatTypeAndCity(t, area))}</AppText>
          <View style={styles.badges}>
            <AccessBadge area={area} isCompact />
            <DownloadBadge areaId={area.id} />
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
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xs },
});

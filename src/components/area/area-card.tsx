import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { AreaSummary } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { getDistanceM } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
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
  const isNarrow = useIsNarrowLayout();
  const distance = userPosition && formatDistance(getDistanceM(userPosition, area.center));

  return (
    <Touchable role="button" onPress={() => navigation.navigate("AreaDetail", { areaId: area.id })}>
      <Card style={!isNarrow && styles.row}>
        <MediaImage url={area.thumbnailUrl} style={isNarrow ? styles.topImage : styles.sideImage} />
        <View style={[styles.text, !isNarrow && styles.sideText]}>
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
  row: { flexDirection: "row", minHeight: AREA_CARD_HEIGHT },
  sideImage: { width: "27%" },
  topImage: { height: 140 },
  sideText: { flex: 1 },
  text: { justifyContent: "center", gap: 2, padding: SPACING.md },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xs },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Spot } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { useDistanceText } from "@/hooks/guide/useDistanceText";
import { joinCaption } from "@/utils/format";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Icon } from "../layout/icon";
import { Thumbnail } from "../layout/thumbnail";

interface Props {
  spot: Spot;
  onPress?: (spotId: string) => void;
}

export function NextSpotRow({ spot, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const distanceText = useDistanceText(spot);
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(t("guide.status.next.announcement", { name: spot.name }));

  const content = (
    <>
      {!isNarrow && <Thumbnail url={spot.thumbnailUrl} />}
      <View style={styles.text}>
        <AppText variant="captionStrong" color="tertiary">
          {joinCaption(t("guide.status.next.label"), distanceText)}
        </AppText>
        <AppText variant="section" numberOfLines={2} maxFontSizeMultiplier={1.7}>
          {spot.name}
        </AppText>
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role="button" onPress={() => onPress(spot.id)} style={styles.row}>
      {content}
      <Icon name="chevron-right" color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});

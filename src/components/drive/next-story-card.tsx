import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { nextStoryAtom } from "@/atoms/drive-atoms";
import { SPACING } from "@/constants/layout";
import { useFormatters } from "@/hooks/app/useFormatters";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { Thumbnail } from "../layout/thumbnail";

const ARRIVAL_DISTANCE_M = 50;

export function NextStoryCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const nextStory = useAtomValue(nextStoryAtom);
  if (!nextStory) return null;

  const { story, distanceM, isAhead } = nextStory;
  const distanceText = t(isAhead ? "drive.nextAhead" : "drive.nextBehind", { distance: formatDistance(distanceM) });
  return (
    <Card accessible style={styles.card}>
      <Thumbnail url={story.thumbnailUrl} size={60} />
      <View style={styles.text}>
        <AppText variant="row" color="tertiary" maxFontSizeMultiplier={1.4}>
          {distanceM < ARRIVAL_DISTANCE_M ? t("drive.nextHere") : distanceText}
        </AppText>
        <AppText variant="section" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {story.title}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: 2 },
});

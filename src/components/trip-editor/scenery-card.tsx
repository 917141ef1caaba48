import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { AreaSummary } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useIsTimelineNarrow } from "@/hooks/trip/useIsTimelineNarrow";
import { toIntroTrack } from "@/services/playback/playable-tracks";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Callout } from "../layout/callout";
import { Thumbnail } from "../layout/thumbnail";
import { PlayButton } from "../player/play-button";

interface Props {
  area: AreaSummary;
}

export function SceneryCard({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsTimelineNarrow();
  return (
    <Callout style={styles.card}>
      <Touchable
        role="button"
        onPress={() => navigation.navigate("AreaDetail", { areaId: area.id })}
        style={styles.summary}
      >
        {!isNarrow && <Thumbnail url={area.thumbnailUrl} size={48} />}
        <View style={styles.text}>
          <AppText variant="label">{t("tripEditor.scenery")}</AppText>
          <AppText variant="row">{area.name}</AppText>
        </View>
      </Touchable>
      <PlayButton playable={toIntroTrack(area)} variant="filled" size={36} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingRight: 2, marginBottom: SPACING.sm },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: SPACING.sm,
    paddingLeft: 11,
  },
  text: { flex: 1 },
});

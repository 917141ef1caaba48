import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useDownloadedAreas } from "@/hooks/downloads/useDownloadedAreas";
import { useCurrentPosition } from "@/hooks/location/useCurrentPosition";
import { AreaCard } from "../area/area-card";
import { SectionHeader } from "../layout/section-header";

export function DownloadedAreaSection(): ReactNode {
  const { t } = useTranslation();
  const areas = useDownloadedAreas();
  const { data: position } = useCurrentPosition();
  if (areas.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t("home.downloads")} />
      <View style={styles.cards}>
        {areas.map((area) => (
          <AreaCard key={area.id} area={area} userPosition={position} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});

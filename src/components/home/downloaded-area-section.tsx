import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { findCurrentArea } from "@/domain/catalog/area-presence";
import { useDownloadedAreas } from "@/hooks/downloads/useDownloadedAreas";
import { useCurrentPosition } from "@/hooks/location/useCurrentPosition";
import { AreaCard } from "../area/area-card";
import { SectionHeader } from "../layout/section-header";
import { FeaturedAreaCard } from "./featured-area-card";

interface Props {
  /** Puts the area that the user is in first, with Start. */
  shouldFeatureCurrentArea: boolean;
}

export function DownloadedAreaSection({ shouldFeatureCurrentArea }: Props): ReactNode {
  const { t } = useTranslation();
  const areas = useDownloadedAreas();
  const { data: position } = useCurrentPosition();
  if (areas.length === 0) return null;

  const currentArea = shouldFeatureCurrentArea && position ? findCurrentArea(position, areas) : null;
  const otherAreas = areas.filter((area) => area !== currentArea);

  return (
    <View>
      <SectionHeader title={t("home.downloads")} />
      <View style={styles.cards}>
        {currentArea && <FeaturedAreaCard area={currentArea} userPosition={null} isUserInArea />}
        {otherAreas.map((area) => (
          <AreaCard key={area.id} area={area} userPosition={position} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});

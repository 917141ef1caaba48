import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Area } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { useOpenGuide } from "@/hooks/area/useOpenGuide";
import { DownloadButton } from "../downloads/download-button";
import { Button } from "../form/button";

interface Props {
  area: Area;
}

export function AreaActions({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const openGuide = useOpenGuide();
  const isMuseum = area.type === "museum";
  return (
    <View style={styles.row}>
      <View style={styles.download}>
        <DownloadButton area={area} />
      </View>
      <Button
        icon={isMuseum ? "format-list-numbered" : "map-outline"}
        label={t(isMuseum ? "area.openExhibits" : "area.openMap")}
        onPress={() => openGuide(area)}
        style={styles.mainButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  download: { flexGrow: 1 },
  mainButton: { flexGrow: 20, maxWidth: "100%", paddingHorizontal: SPACING.sm },
});

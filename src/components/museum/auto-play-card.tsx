import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Area } from "@/api/types";
import { locationPermissionsAtom } from "@/atoms/location-atoms";
import { SPACING } from "@/constants/layout";
import { useSettings } from "@/hooks/settings/useSettings";
import { useSpotStates } from "@/hooks/visit/useSpotStates";
import { AutoPlaySwitch } from "../guide/auto-play-switch";
import { StatusLine } from "../guide/status-line";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { LocationBanner } from "../location/location-banner";

interface Props {
  area: Area;
}

/** Renders nothing once every exhibit has been played, or after location is refused: the list works without it. */
export function AutoPlayCard({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const isAutoPlayOn = useSettings().autoPlay;
  const permission = useAtomValue(locationPermissionsAtom).foreground;
  const spotStates = useSpotStates(area.id);
  if (area.spots.every((exhibit) => spotStates[exhibit.id] === "played")) return null;
  if (permission === "undetermined") return <LocationBanner />;
  if (permission !== "granted") return null;

  return (
    <Card style={styles.card}>
      <View style={styles.switchRow}>
        <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.label}>
          {t("museum.autoPlayTitle")}
        </AppText>
        <AutoPlaySwitch />
      </View>
      {isAutoPlayOn && (
        <View style={styles.status}>
          <StatusLine area={area} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
  switchRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
  status: { paddingBottom: SPACING.md },
});

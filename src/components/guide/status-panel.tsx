import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Area } from "@/api/types";
import { FACILITY_ICONS } from "@/constants/facilities";
import { SPACING } from "@/constants/layout";
import { findExits } from "@/domain/walking/exits";
import type { GuideMapState } from "@/hooks/guide/useGuideMap";
import { useInterruptedSpot } from "@/hooks/visit/useInterruptedSpot";
import { useSpotStates } from "@/hooks/visit/useSpotStates";
import { ForegroundOnlyBanner } from "../location/foreground-only-banner";
import { Banner } from "../status/banner";
import { InterruptedSpotBanner } from "./interrupted-spot-banner";
import { ShortcutButton } from "./shortcut-button";
import { StatusLine } from "./status-line";

interface Props {
  area: Area;
  state: GuideMapState;
}

export function StatusPanel({ area, state }: Props): ReactNode {
  const { t } = useTranslation();
  const { setIsListOpen, selectPlace, applyFilter, startNavigation } = state;
  const spotStates = useSpotStates(area.id);
  const interruptedSpot = useInterruptedSpot(area);
  const missedCount = area.spots.filter(({ id }) => spotStates[id] === "missed").length;
  const toilets = area.facilities.filter(({ kind }) => kind === "toilet");
  const exits = findExits(area.facilities);

  function showMissedSpots(): void {
    applyFilter(null);
    setIsListOpen(true);
  }

  return (
    <>
      <StatusLine area={area} onSpotPress={selectPlace} />
      {interruptedSpot && <InterruptedSpotBanner area={area} spot={interruptedSpot} />}
      <ForegroundOnlyBanner />
      {missedCount > 0 && (
        <Banner
          tone="warning"
          icon="history"
          message={t("guide.missed", { count: missedCount })}
          action={{ label: t("guide.showMissed"), onPress: showMissedSpots }}
        />
      )}
      <View style={styles.shortcuts}>
        {toilets.length > 0 && (
          <ShortcutButton
            icon={FACILITY_ICONS.toilet}
            label={t("walking.nearestToilet")}
            onPress={() => startNavigation(toilets)}
          />
        )}
        {exits.length > 0 && (
          <ShortcutButton
            icon={FACILITY_ICONS.exit}
            label={t("walking.nearestExit")}
            onPress={() => startNavigation(exits)}
          />
        )}
        <ShortcutButton
          icon="format-list-bulleted"
          label={t("guide.showList")}
          isLabelVisible={toilets.length === 0 || exits.length === 0}
          onPress={() => setIsListOpen(true)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: "row", gap: SPACING.sm },
});

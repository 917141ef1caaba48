import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { resumableVisitAtom } from "@/atoms/visit-atoms";
import { useOpenGuide } from "@/hooks/area/useOpenGuide";
import { Button } from "../form/button";
import { AppText } from "../layout/app-text";
import { Callout } from "../layout/callout";

export function ResumeVisitCard(): ReactNode {
  const { t } = useTranslation();
  const openGuide = useOpenGuide();
  const visit = useAtomValue(resumableVisitAtom);
  if (!visit) return null;

  return (
    <Callout style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" color="onTertiaryContainer">
          {t("home.visitInProgress")}
        </AppText>
        <AppText variant="section">{visit.areaName}</AppText>
      </View>
      <Button
        icon="walk"
        label={t("home.continueVisit")}
        onPress={() => openGuide({ id: visit.areaId, type: visit.areaType }, visit.routeId ?? undefined)}
      />
    </Callout>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  text: { flexGrow: 1, flexShrink: 1 },
});

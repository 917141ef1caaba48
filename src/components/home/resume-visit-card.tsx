import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { resumableVisitAtom } from "@/atoms/visit-atoms";
import { SPACING } from "@/constants/layout";
import { useServices } from "@/hooks/app/useServices";
import { useOpenGuide } from "@/hooks/area/useOpenGuide";
import { Button } from "../form/button";
import { TextButton } from "../form/text-button";
import { AppText } from "../layout/app-text";
import { Callout } from "../layout/callout";

export function ResumeVisitCard(): ReactNode {
  const { t } = useTranslation();
  const { autoPlay } = useServices();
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
      <View style={styles.actions}>
        <TextButton
          label={t("home.endVisit")}
          aria-label={t("home.endVisitOf", { areaName: visit.areaName })}
          onPress={autoPlay.stopVisit}
        />
        <Button
          icon="walk"
          label={t("home.continueVisit")}
          onPress={() => openGuide({ id: visit.areaId, type: visit.areaType }, visit.routeId ?? undefined)}
        />
      </View>
    </Callout>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  text: { flexGrow: 1, maxWidth: "100%", flexBasis: 120 },
  actions: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, alignItems: "center", gap: SPACING.xs },
});

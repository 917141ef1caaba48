import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { locationIssueAtom } from "@/atoms/location-atoms";
import { SPACING } from "@/constants/layout";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { Button } from "../form/button";
import { AppText } from "../layout/app-text";
import { Callout } from "../layout/callout";
import { IconCircle } from "../layout/icon-circle";

export function EnableLocationCard(): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const runAction = useRunAction();
  const isNarrow = useIsNarrowLayout();
  const issue = useAtomValue(locationIssueAtom);
  // An approximate position is enough to sort areas.
  if (issue === null || issue === "approximate") return null;

  return (
    <Callout>
      <View style={styles.row}>
        {!isNarrow && <IconCircle icon="map-marker-radius" size={44} color="tertiary" backgroundColor="surface" />}
        <View style={styles.text}>
          <AppText variant="row">{t("home.locationTitle")}</AppText>
          <AppText variant="caption">{t(`location.issues.${issue}.message`)}</AppText>
        </View>
      </View>
      <Button label={t(`location.issues.${issue}.action`)} onPress={() => runAction(location.resolveLocationIssue())} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});

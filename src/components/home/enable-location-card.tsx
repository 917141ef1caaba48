import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { useLocationIssue } from "@/hooks/location/useLocationIssue";
import { Button } from "../form/button";
import { AppText } from "../layout/app-text";
import { Callout } from "../layout/callout";
import { IconCircle } from "../layout/icon-circle";

export function EnableLocationCard(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const issue = useLocationIssue();
  // An approximate position is enough to sort areas.
  if (issue === null || issue.kind === "approximate") return null;

  return (
    <Callout>
      <View style={styles.row}>
        {!isNarrow && <IconCircle icon="map-marker-radius" size={44} color="tertiary" backgroundColor="surface" />}
        <View style={styles.text}>
          <AppText variant="row">{t("home.locationTitle")}</AppText>
          <AppText variant="caption">{issue.message}</AppText>
        </View>
      </View>
      <Button {...issue.action} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import { Callout } from "../layout/callout";
import { Icon } from "../layout/icon";

interface Props {
  note: string;
}

export function VisitorNote({ note }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Callout style={styles.note}>
      <View style={styles.titleRow}>
        <Icon name="information-outline" size={20} color="tertiary" />
        <AppText variant="row" role="heading">
          {t("area.visitorNote")}
        </AppText>
      </View>
      <AppText color="onSecondaryContainer">{note}</AppText>
    </Callout>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.xs },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});

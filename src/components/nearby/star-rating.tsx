import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import { Icon } from "../layout/icon";

interface Props {
  starCount: number;
}

export function StarRating({ starCount }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.rating}>
      {Array.from({ length: starCount }, (_, index) => (
        <Icon key={index} name="star" size={14} color="tertiary" />
      ))}
      <AppText variant="caption" style={styles.label}>
        {t("nearby.stars", { count: starCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: "row", alignItems: "center" },
  label: { marginLeft: SPACING.xs },
});

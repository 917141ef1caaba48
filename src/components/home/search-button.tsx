import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { Icon } from "../layout/icon";

/** Looks like the search field, and opens the Search screen. */
export function SearchButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable role="button" onPress={() => navigation.navigate("Search")}>
      <Card style={styles.field}>
        <Icon name="magnify" color="onSurfaceVariant" />
        <AppText color="onSurfaceVariant" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.label}>
          {t("search.placeholder")}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  label: { flex: 1 },
});

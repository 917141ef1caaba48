import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { IconButton } from "../form/icon-button";
import { AppText } from "./app-text";

interface Props {
  title?: string;
  actions?: ReactNode;
}

export function ScreenHeader({ title, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t("common.back")} onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="section" role="heading" numberOfLines={2} maxFontSizeMultiplier={actions ? 1.1 : 1.4}>
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", padding: SPACING.xs },
  title: { flex: 1, paddingRight: SPACING.md },
});

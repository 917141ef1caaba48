import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useColors } from "@/hooks/app/useColors";

export function LoadingIndicator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <ActivityIndicator aria-hidden color={colors.primary} />
    </View>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { EmptyState } from "./empty-state";

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="compass-outline"
      title={t("common.notFoundTitle")}
      message={t("common.notFoundMessage")}
      action={{ label: t("common.goHome"), onPress: () => navigation.popTo("Tabs", { screen: "Home" }) }}
    />
  );
}

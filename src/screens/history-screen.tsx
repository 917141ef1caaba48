import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HistoryList } from "@/components/history/history-list";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t("history.title")} />}>
      <HistoryList />
    </Screen>
  );
}

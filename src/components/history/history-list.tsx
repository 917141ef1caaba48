import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { groupEntriesByDay } from "@/domain/history/history-days";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useServices } from "@/hooks/app/useServices";
import { useHistory } from "@/hooks/history/useHistory";
import { GroupedSectionList } from "../layout/grouped-section-list";
import { getPagingProps } from "../layout/paging-props";
import { RowListSkeleton } from "../skeletons/row-list-skeleton";
import { EmptyState } from "../status/empty-state";
import { QueryContent } from "../status/query-content";
import { HistoryRow } from "./history-row";

export function HistoryList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clock } = useServices().adapters;
  const historyQuery = useHistory();
  const days = groupEntriesByDay(historyQuery.data ?? [], clock.getNowMs());

  function getDayTitle(daysAgo: number, date: Date): string {
    if (daysAgo === 0) return t("history.today");
    return daysAgo === 1 ? t("history.yesterday") : t("history.date", { date });
  }

  const emptyState = (
    <EmptyState
      icon="headphones"
      title={t("history.emptyTitle")}
      message={t("history.emptyMessage")}
      action={{ label: t("history.findGuide"), onPress: () => navigation.popTo("Tabs", { screen: "Home" }) }}
    />
  );

  return (
    <GroupedSectionList
      sections={days.map(({ daysAgo, date, entries }) => ({ title: getDayTitle(daysAgo, date), data: entries }))}
      renderRow={(entry) => <HistoryRow entry={entry} />}
      {...getPagingProps(t, historyQuery)}
      emptyState={
        <QueryContent query={historyQuery} skeleton={<RowListSkeleton hasTitle />}>
          {() => emptyState}
        </QueryContent>
      }
    />
  );
}

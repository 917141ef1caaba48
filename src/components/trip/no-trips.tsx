import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { areTripsLoadingAtom } from "@/atoms/trip-atoms";
import { ScrollContent } from "../layout/scroll-content";
import { EmptyState } from "../status/empty-state";
import { ConflictNotices } from "./conflict-notices";
import { PostcardStack } from "./postcard-stack";
import { SyncFailureBanner } from "./sync-failure-banner";
import { TripListSkeleton } from "./trip-list-skeleton";

interface Props {
  onCreatePress: () => void;
}

export function NoTrips({ onCreatePress }: Props): ReactNode {
  const { t } = useTranslation();
  const isLoading = useAtomValue(areTripsLoadingAtom);
  return (
    <ScrollContent>
      <SyncFailureBanner />
      <ConflictNotices />
      {isLoading ? (
        <TripListSkeleton />
      ) : (
        <EmptyState
          illustration={<PostcardStack />}
          title={t("trips.emptyTitle")}
          message={t("trips.emptyMessage")}
          action={{ label: t("trips.create"), icon: "plus", onPress: onCreatePress }}
        />
      )}
    </ScrollContent>
  );
}

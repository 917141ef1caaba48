import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { areTripsLoadingAtom } from "@/atoms/trip-atoms";
import { ScrollContent } from "../layout/scroll-content";
import { Skeleton } from "../skeletons/skeleton";
import { SkeletonBlock } from "../skeletons/skeleton-block";
import { EmptyState } from "../status/empty-state";
import { ConflictNotices } from "./conflict-notices";
import { PostcardStack } from "./postcard-stack";
import { SyncFailureBanner } from "./sync-failure-banner";

const TRIP_CARD_HEIGHT = 234;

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
        <Skeleton>
          <SkeletonBlock height={24} width="35%" />
          <SkeletonBlock height={TRIP_CARD_HEIGHT} />
          <SkeletonBlock height={TRIP_CARD_HEIGHT} />
        </Skeleton>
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

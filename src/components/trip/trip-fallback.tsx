import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { areTripsLoadingAtom } from "@/atoms/trip-atoms";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { Screen } from "../layout/screen";
import { ScreenHeader } from "../layout/screen-header";
import { ScrollContent } from "../layout/scroll-content";
import { RowListSkeleton } from "../skeletons/row-list-skeleton";
import { EmptyState } from "../status/empty-state";
import { ConflictNotices } from "./conflict-notices";

interface Props {
  tripId: string;
}

/** Replaces a screen whose trip is loading, deleted or unknown. */
export function TripFallback({ tripId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLoading = useAtomValue(areTripsLoadingAtom);
  // The editor of a trip that the user deletes is still visible while it slides away.
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent>
        <ConflictNotices tripId={tripId} />
        {isLoading ? (
          <RowListSkeleton headerHeight={80} />
        ) : (
          <EmptyState
            icon="bag-suitcase-off-outline"
            title={t("trips.notFoundTitle")}
            message={t("trips.notFoundMessage")}
            action={{ label: t("trips.showTrips"), onPress: () => navigation.popTo("Tabs", { screen: "Trips" }) }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

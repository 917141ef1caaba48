import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { areTripsLoadingAtom, tripsAtom } from "@/atoms/trip-atoms";
import { IconButton } from "@/components/form/icon-button";
import { Screen } from "@/components/layout/screen";
import { TabHeader } from "@/components/layout/tab-header";
import { CreateTripSheet } from "@/components/trip/create-trip-sheet";
import { NoTrips } from "@/components/trip/no-trips";
import { TripList } from "@/components/trip/trip-list";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const trips = useAtomValue(tripsAtom) ?? [];
  const isLoading = useAtomValue(areTripsLoadingAtom);
  const [isFormVisible, setIsFormVisible] = useState(false);
  const openForm = (): void => setIsFormVisible(true);
  const createButton = <IconButton variant="filled" icon="plus" label={t("trips.create")} onPress={openForm} />;

  return (
    <Screen
      header={<TabHeader title={t("common.tabs.Trips")} actions={(isLoading || trips.length > 0) && createButton} />}
    >
      {trips.length > 0 ? <TripList trips={trips} /> : <NoTrips onCreatePress={openForm} />}
      <CreateTripSheet
        isVisible={isFormVisible}
        onCreated={(trip) => navigation.navigate("TripEditor", { tripId: trip.id })}
        onClose={() => setIsFormVisible(false)}
      />
    </Screen>
  );
}

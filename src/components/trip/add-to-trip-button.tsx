import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { tripsAtom } from "@/atoms/trip-atoms";
import { groupTripsByPhase } from "@/domain/trip/calendar";
import type { StopPlace, Trip } from "@/domain/trip/trip";
import { appendNameSuffix } from "@/domain/trip/trip-limits";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useSnackbar } from "@/hooks/app/useSnackbar";
import { useToday } from "@/hooks/trip/useToday";
import { IconButton } from "../form/icon-button";
import { ModalSheet } from "../layout/modal-sheet";
import { CreateTripSheet } from "./create-trip-sheet";
import { TripDayPicker } from "./trip-day-picker";

interface Props {
  place: StopPlace;
  /** For the default name of a new trip. */
  cityName: string;
}

export function AddToTripButton({ place, cityName }: Props): ReactNode {
  const { t } = useTranslation();
  const { trips } = useServices();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const { upcoming: upcomingTrips } = groupTripsByPhase(useAtomValue(tripsAtom) ?? [], useToday());
  const [visibleSheet, setVisibleSheet] = useState<"choose" | "create" | null>(null);

  function showConfirmation(trip: Trip, dayIndex: number): void {
    const openTrip = (): void => navigation.navigate("TripEditor", { tripId: trip.id, dayIndex });
    showSnackbar({
      text: t("trips.addToTrip.added", { name: trip.name }),
      action: { label: t("trips.addToTrip.view"), onPress: openTrip },
    });
  }

  function addToDay(trip: Trip, dayIndex: number): void {
    setVisibleSheet(null);
    runAction(trips.addStop(trip.id, place, { dayIndex }).then(() => showConfirmation(trip, dayIndex)));
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon="calendar-plus"
        label={t("trips.addToTrip.title")}
        onPress={() => setVisibleSheet(upcomingTrips.length > 0 ? "choose" : "create")}
      />
      <ModalSheet
        isVisible={visibleSheet === "choose"}
        title={t("trips.addToTrip.title")}
        onDismiss={() => setVisibleSheet(null)}
      >
        <TripDayPicker trips={upcomingTrips} onSelect={addToDay} onCreatePress={() => setVisibleSheet("create")} />
      </ModalSheet>
      <CreateTripSheet
        isVisible={visibleSheet === "create"}
        defaultName={appendNameSuffix(cityName, t("trips.addToTrip.nameSuffix"))}
        firstPlace={place}
        onCreated={(trip) => showConfirmation(trip, 0)}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip } from "@/domain/trip/trip";
import { updateDetails } from "@/domain/trip/trip-edits";
import { useServices } from "@/hooks/app/useServices";
import { useTrip } from "@/hooks/trip/useTrip";
import { Banner } from "../status/banner";
import { TripFormSheet } from "../trip/trip-form-sheet";

interface Props {
  isVisible: boolean;
  trip: Trip;
  onClose: () => void;
}

export function TripDetailsSheet({ isVisible, trip, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { trips } = useServices();
  const isDeleted = useTrip(trip.id) === null;
  const { name, startDate, days, stops } = trip;
  return (
    <TripFormSheet
      isVisible={isVisible}
      title={t("trips.form.editTitle")}
      banner={isDeleted && <Banner tone="warning" icon="sync-alert" message={t("tripEditor.deletedElsewhere")} />}
      defaultDetails={{ name, startDate, days }}
      stops={stops}
      submitLabel={t("common.save")}
      onSubmit={(_, changes) => trips.editOrRestoreTrip(trip, (latestTrip) => updateDetails(latestTrip, changes))}
      onClose={onClose}
    />
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StopPlace, Trip } from "@/domain/trip/trip";
import { useServices } from "@/hooks/app/useServices";
import { useToday } from "@/hooks/trip/useToday";
import { TripFormSheet } from "./trip-form-sheet";

const DEFAULT_DAY_COUNT = 3;

interface Props {
  isVisible: boolean;
  defaultName?: string;
  firstPlace?: StopPlace;
  onCreated: (trip: Trip) => void;
  onClose: () => void;
}

export function CreateTripSheet({ isVisible, defaultName = "", firstPlace, onCreated, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { trips } = useServices();
  const today = useToday();
  return (
    <TripFormSheet
      isVisible={isVisible}
      title={t("trips.form.createTitle")}
      defaultDetails={{ name: defaultName, startDate: today, days: DEFAULT_DAY_COUNT }}
      stops={[]}
      submitLabel={t("trips.create")}
      onSubmit={(details) => trips.createTrip(details, firstPlace).then(onCreated)}
      onClose={onClose}
    />
  );
}

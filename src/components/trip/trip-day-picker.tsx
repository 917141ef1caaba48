import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip } from "@/domain/trip/trip";
import { formatTripDates } from "@/services/trip/trip-text";
import { TextButton } from "../form/text-button";
import { AppText } from "../layout/app-text";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { RowGroup } from "../layout/row-group";
import { Thumbnail } from "../layout/thumbnail";
import { DayPicker } from "./day-picker";
import { getTripImage } from "./trip-image";

interface Props {
  trips: Trip[];
  onSelect: (trip: Trip, dayIndex: number) => void;
  onCreatePress: () => void;
}

/** Asks for a trip, then for one of its days. */
export function TripDayPicker({ trips, onSelect, onCreatePress }: Props): ReactNode {
  const { t } = useTranslation();
  const [selectedTripId, setSelectedTripId] = useState(trips.length === 1 ? trips[0]?.id : undefined);
  const selectedTrip = trips.find((trip) => trip.id === selectedTripId);

  if (selectedTrip) {
    return (
      <>
        <AppText color="onSurfaceVariant">{t("trips.addToTrip.chooseDay", { name: selectedTrip.name })}</AppText>
        <DayPicker trip={selectedTrip} onSelect={(dayIndex) => onSelect(selectedTrip, dayIndex)} />
        <TextButton label={t("trips.addToTrip.otherTrip")} onPress={() => setSelectedTripId(undefined)} />
      </>
    );
  }
  return (
    <RowGroup>
      {trips.map((trip) => (
        <ListRow
          key={trip.id}
          title={trip.name}
          caption={formatTripDates(t, trip)}
          leading={<Thumbnail url={getTripImage(trip, "thumbnailUrl")} />}
          hasChevron
          onPress={() => setSelectedTripId(trip.id)}
        />
      ))}
      <ListRow
        title={t("trips.form.createTitle")}
        titleColor="primary"
        leading={<IconCircle icon="plus" size={52} />}
        onPress={onCreatePress}
      />
    </RowGroup>
  );
}

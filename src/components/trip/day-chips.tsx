import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getUtcDate } from "@/domain/trip/calendar";
import { listDayIndexes, type Trip } from "@/domain/trip/trip";
import { formatDayName } from "@/services/trip/trip-text";
import { joinCaption } from "@/utils/format";
import { Chip } from "../form/chip";
import { ChipRow } from "../form/chip-row";

interface Props {
  trip: Trip;
  selectedDayIndex: number;
  onSelect: (dayIndex: number) => void;
  /** Shown after the last day. */
  children?: ReactNode;
}

export function DayChips({ trip, selectedDayIndex, onSelect, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow selectedIndex={selectedDayIndex}>
      {listDayIndexes(trip).map((dayIndex) => {
        const date = t("trips.dates.chip", { date: getUtcDate(trip.startDate, dayIndex) });
        return (
          <Chip
            key={dayIndex}
            label={joinCaption(formatDayName(t, dayIndex), date)}
            isSelected={dayIndex === selectedDayIndex}
            onPress={() => onSelect(dayIndex)}
          />
        );
      })}
      {children}
    </ChipRow>
  );
}

import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip, TripStop } from "@/domain/trip/trip";
import type { DayEntry } from "@/hooks/trip/useDayPlan";
import { useStopActions } from "@/hooks/trip/useStopActions";
import { FormSheet, type SheetForm } from "../form/form-sheet";
import { ModalSheet } from "../layout/modal-sheet";
import { DayPicker } from "../trip/day-picker";
import { StopForm } from "./stop-form";

interface Props {
  isVisible: boolean;
  trip: Trip;
  dayIndex: number;
  /** Undefined once the stop has left the day. */
  entry: DayEntry | undefined;
  onClose: () => void;
}

export function StopSheet({ isVisible, trip, dayIndex, entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { moveStopToDay } = useStopActions(trip.id);
  const formRef = useRef<SheetForm>(null);
  const [movingStop, setMovingStop] = useState<TripStop | null>(null);

  function selectDay(targetDayIndex: number): void {
    if (movingStop) moveStopToDay(movingStop, targetDayIndex);
    setMovingStop(null);
  }

  return (
    <>
      <FormSheet isVisible={isVisible && entry !== undefined} title={t("tripEditor.stop.title")} formRef={formRef}>
        {entry && (
          <StopForm
            key={entry.stop.id}
            ref={formRef}
            trip={trip}
            entry={entry}
            onMoveToDay={setMovingStop}
            onClose={onClose}
          />
        )}
      </FormSheet>
      <ModalSheet
        isVisible={movingStop !== null}
        title={t("tripEditor.stop.moveToDayTitle")}
        onDismiss={() => setMovingStop(null)}
      >
        <DayPicker trip={trip} excludedDayIndex={dayIndex} onSelect={selectDay} />
      </ModalSheet>
    </>
  );
}

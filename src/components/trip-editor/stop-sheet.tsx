import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { findStop, type Trip, type TripStop } from "@/domain/trip/trip";
import { useLastNonNullValue } from "@/hooks/app/useLastNonNullValue";
import { useStopActions } from "@/hooks/trip/useStopActions";
import { FormSheet, type SheetForm } from "../form/form-sheet";
import { ModalSheet } from "../layout/modal-sheet";
import { DayPicker } from "../trip/day-picker";
import { StopForm } from "./stop-form";

interface Props {
  isVisible: boolean;
  trip: Trip;
  stopId: string | null;
  onClose: () => void;
}

export function StopSheet({ isVisible, trip, stopId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { moveStopToDay } = useStopActions(trip.id);
  const formRef = useRef<SheetForm>(null);
  const [movingStop, setMovingStop] = useState<TripStop | null>(null);
  // The form stays mounted, with its input, when a sync deletes the stop.
  const stop = useLastNonNullValue(stopId === null ? null : (findStop(trip, stopId) ?? null));

  function selectDay(targetDayIndex: number): void {
    if (movingStop) moveStopToDay(movingStop, targetDayIndex);
    setMovingStop(null);
  }

  return (
    <>
      <FormSheet isVisible={isVisible} title={t("tripEditor.stop.title")} formRef={formRef}>
        {stop && (
          <StopForm
            key={stop.id}
            ref={formRef}
            isOpen={isVisible}
            trip={trip}
            stop={stop}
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
        <DayPicker trip={trip} excludedDayIndex={stop?.dayIndex} onSelect={selectDay} />
      </ModalSheet>
    </>
  );
}

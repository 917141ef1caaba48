import { useImperativeHandle, type ReactNode, type Ref } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import type { Trip, TripStop } from "@/domain/trip/trip";
import { useIs24Hour } from "@/hooks/app/useIs24Hour";
import { useDayPlan } from "@/hooks/trip/useDayPlan";
import { useStopForm } from "@/hooks/trip/useStopForm";
import { useTrip } from "@/hooks/trip/useTrip";
import { formatTimeOfDay } from "@/utils/time-of-day";
import { Button } from "../form/button";
import { DateTimeField } from "../form/date-time-field";
import { ErrorText } from "../form/error-text";
import type { SheetForm } from "../form/form-sheet";
import { TextField } from "../form/text-field";
import { Banner } from "../status/banner";
import { StopActionGrid, type StopAction } from "./stop-action-grid";

const DEFAULT_PLANNED_TIME = "09:00";

interface Props {
  /** False during the closing animation, when the stop may have been deleted from this form. */
  isOpen: boolean;
  trip: Trip;
  stop: TripStop;
  onMoveToDay: StopAction;
  onClose: () => void;
  ref: Ref<SheetForm>;
}

/** Every way of leaving saves the input first. Invalid input, or a failed save, keeps the form open. */
export function StopForm({ isOpen, trip, stop, onMoveToDay, onClose, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const is24Hour = useIs24Hour();
  const { control, hasSaveFailed, saveStop } = useStopForm(trip, stop);
  const { field: plannedTime } = useController({ control, name: "plannedTime" });
  const entry = useDayPlan(trip, stop.dayIndex).entries.find((candidate) => candidate.stop.id === stop.id);
  const isTripDeleted = useTrip(trip.id) === null;
  const isDeleted = isOpen && (isTripDeleted || entry === undefined);
  const deletionMessage = t(isTripDeleted ? "tripEditor.deletedElsewhere" : "tripEditor.stop.deletedElsewhere");
  const hasDefaultName = stop.name === t("map.pinName");
  const clearTimeAction = { label: t("tripEditor.stop.clearTime"), onPress: () => plannedTime.onChange(null) };

  function saveAndClose(nextAction?: StopAction): void {
    saveStop((savedStop) => {
      onClose();
      nextAction?.(savedStop);
    });
  }

  useImperativeHandle(ref, () => ({ requestClose: () => saveAndClose() }));

  return (
    <>
      {isDeleted && <Banner tone="warning" icon="sync-alert" message={deletionMessage} />}
      <TextField
        control={control}
        name="name"
        label={t("tripEditor.stop.name")}
        autoFocus={hasDefaultName}
        selectTextOnFocus={hasDefaultName}
        enterKeyHint="done"
      />
      <DateTimeField
        mode="time"
        label={t("tripEditor.stop.time")}
        text={plannedTime.value ? formatTimeOfDay(t, plannedTime.value, is24Hour) : t("tripEditor.stop.noTime")}
        pickerValue={plannedTime.value ?? entry?.earliestArrival?.time ?? DEFAULT_PLANNED_TIME}
        onChange={plannedTime.onChange}
        clearAction={plannedTime.value === null ? undefined : clearTimeAction}
      />
      <TextField
        control={control}
        name="note"
        label={t("tripEditor.stop.note")}
        placeholder={t("tripEditor.stop.notePlaceholder")}
        multiline
        style={styles.note}
      />
      {hasSaveFailed && <ErrorText message={t("trips.errors.save")} />}
      <Button label={t("common.done")} onPress={() => saveAndClose()} />
      {(hasSaveFailed || isDeleted) && <Button variant="outlined" label={t("trips.form.discard")} onPress={onClose} />}
      {!isDeleted && (
        <>
          <Divider bold />
          <StopActionGrid trip={trip} stop={stop} onMoveToDay={onMoveToDay} onSelect={saveAndClose} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72, verticalAlign: "top" },
});

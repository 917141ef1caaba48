import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import type { StopDetails, Trip } from "@/domain/trip/trip";
import { updateStop } from "@/domain/trip/trip-edits";
import { createStopDetailsSchema } from "@/domain/trip/trip-limits";
import { useServices } from "@/hooks/app/useServices";
import type { DayEntry } from "@/hooks/trip/useDayPlan";
import { useValidationMessages } from "@/hooks/trip/useValidationMessages";
import { getChangedFields } from "@/utils/changed-fields";
import { Button } from "../form/button";
import { DateTimeField } from "../form/date-time-field";
import { ErrorText } from "../form/error-text";
import type { SheetForm } from "../form/form-sheet";
import { TextField } from "../form/text-field";
import { StopActionGrid, type StopAction } from "./stop-action-grid";

const DEFAULT_PLANNED_TIME = "09:00";

interface Props {
  trip: Trip;
  entry: DayEntry;
  onMoveToDay: StopAction;
  onClose: () => void;
  ref: Ref<SheetForm>;
}

/** Every way of leaving saves the input first. Invalid input, or a failed save, keeps the form open. */
export function StopForm({ trip, entry: { stop, earliestArrival }, onMoveToDay, onClose, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const { trips } = useServices();
  const schema = createStopDetailsSchema(useValidationMessages());
  const [initialDetails] = useState<StopDetails>({ name: stop.name, plannedTime: stop.plannedTime, note: stop.note });
  const { control, handleSubmit } = useForm({ defaultValues: initialDetails, resolver: zodResolver(schema) });
  const { field: plannedTime } = useController({ control, name: "plannedTime" });
  const hasDefaultName = initialDetails.name === t("map.pinName");
  const clearTimeAction = { label: t("tripEditor.stop.clearTime"), onPress: () => plannedTime.onChange(null) };
  const saveMutation = useMutation({
    mutationFn: (changes: Partial<StopDetails>) =>
      trips.editTrip(trip.id, (latestTrip) => updateStop(latestTrip, stop.id, changes)),
  });

  function saveAndClose(nextAction?: StopAction): void {
    void handleSubmit((details) => {
      const changes = getChangedFields(initialDetails, details);
      saveMutation.mutate(changes, {
        onSuccess() {
          onClose();
          nextAction?.({ ...stop, ...changes });
        },
      });
    })();
  }

  useImperativeHandle(ref, () => ({ requestClose: () => saveAndClose() }));

  return (
    <>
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
        text={plannedTime.value ?? t("tripEditor.stop.noTime")}
        pickerValue={plannedTime.value ?? earliestArrival?.time ?? DEFAULT_PLANNED_TIME}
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
      {saveMutation.isError && (
        <>
          <ErrorText message={t("trips.errors.save")} />
          <Button variant="outlined" label={t("trips.form.discard")} onPress={onClose} />
        </>
      )}
      <Button label={t("common.done")} onPress={() => saveAndClose()} />
      <Divider bold />
      <StopActionGrid trip={trip} stop={stop} onMoveToDay={onMoveToDay} onSelect={saveAndClose} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72, verticalAlign: "top" },
});

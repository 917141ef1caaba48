import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getUtcDate } from "@/domain/trip/calendar";
import type { TripDetails, TripStop } from "@/domain/trip/trip";
import { countStopsBeyond } from "@/domain/trip/trip-edits";
import { createTripDetailsSchema } from "@/domain/trip/trip-limits";
import { useValidationMessages } from "@/hooks/trip/useValidationMessages";
import { getChangedFields } from "@/utils/changed-fields";
import { Button } from "../form/button";
import { ConfirmDialog } from "../form/confirm-dialog";
import { DateTimeField } from "../form/date-time-field";
import { ErrorText } from "../form/error-text";
import type { SheetForm } from "../form/form-sheet";
import { TextField } from "../form/text-field";
import { DayCountField } from "./day-count-field";

export interface TripFormProps {
  defaultDetails: TripDetails;
  /** The form asks before it removes a day that has one of these. */
  stops: TripStop[];
  submitLabel: string;
  onSubmit: (details: TripDetails, changes: Partial<TripDetails>) => Promise<void>;
  onClose: () => void;
}

interface Props extends TripFormProps {
  ref: Ref<SheetForm>;
}

export function TripForm({ defaultDetails, stops, submitLabel, onSubmit, onClose, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const schema = createTripDetailsSchema(useValidationMessages());
  const [initialDetails] = useState(defaultDetails);
  const [confirmation, setConfirmation] = useState<"shorten" | "discard" | null>(null);
  const { control, getValues, handleSubmit } = useForm({
    defaultValues: initialDetails,
    resolver: zodResolver(schema),
  });
  const { field: startDate } = useController({ control, name: "startDate" });
  const { field: days } = useController({ control, name: "days" });
  const removedStopCount = countStopsBeyond(stops, days.value);
  const saveMutation = useMutation({
    mutationFn: (details: TripDetails) => onSubmit(details, getChangedFields(initialDetails, details)),
    onSuccess: onClose,
  });

  function submitForm(): void {
    void handleSubmit((details) => {
      const needsConfirmation = removedStopCount > 0 && confirmation !== "shorten";
      setConfirmation(needsConfirmation ? "shorten" : null);
      if (!needsConfirmation) saveMutation.mutate(details);
    })();
  }

  function requestClose(): void {
    const hasChanges = Object.keys(getChangedFields(initialDetails, getValues())).length > 0;
    if (hasChanges) setConfirmation("discard");
    else onClose();
  }

  useImperativeHandle(ref, () => ({ requestClose }));

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t("trips.form.name")}
        placeholder={t("trips.form.namePlaceholder")}
        autoFocus={initialDetails.name === ""}
        enterKeyHint="done"
      />
      <DateTimeField
        mode="date"
        label={t("trips.form.startDate")}
        text={t("trips.dates.field", { date: getUtcDate(startDate.value) })}
        pickerValue={startDate.value}
        onChange={startDate.onChange}
      />
      <DayCountField startDate={startDate.value} dayCount={days.value} onChange={days.onChange} />
      {saveMutation.isError && <ErrorText message={t("trips.errors.save")} />}
      <Button label={submitLabel} isDisabled={saveMutation.isPending || saveMutation.isSuccess} onPress={submitForm} />
      <ConfirmDialog
        isVisible={confirmation === "shorten"}
        title={t("trips.form.shortenTitle")}
        message={t("trips.form.shortenMessage", { count: removedStopCount })}
        confirmLabel={t("trips.form.shorten")}
        onConfirm={submitForm}
        onCancel={() => setConfirmation(null)}
      />
      <ConfirmDialog
        isVisible={confirmation === "discard"}
        title={t("trips.form.discardTitle")}
        message={t("trips.form.discardMessage")}
        confirmLabel={t("trips.form.discard")}
        cancelLabel={t("trips.form.keepEditing")}
        onConfirm={onClose}
        onCancel={() => setConfirmation(null)}
      />
    </>
  );
}

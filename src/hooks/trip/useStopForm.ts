import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm, type Control } from "react-hook-form";
import type { StopDetails, Trip, TripStop } from "@/domain/trip/trip";
import { restoreStop, updateStop } from "@/domain/trip/trip-edits";
import { createStopDetailsSchema } from "@/domain/trip/trip-limits";
import { getChangedFields } from "@/utils/changed-fields";
import { useServices } from "../app/useServices";
import { useValidationMessages } from "./useValidationMessages";

interface StopFormState {
  control: Control<StopDetails>;
  hasSaveFailed: boolean;
  /** Does not call `onSaved` if the input is invalid or the save fails. */
  saveStop: (onSaved?: (savedStop: TripStop) => void) => void;
}

/** Saving a change restores the stop, and its trip, if another phone has deleted them since the form opened. */
export function useStopForm(trip: Trip, stop: TripStop): StopFormState {
  const { adapters, trips } = useServices();
  const { name, plannedTime, note } = stop;
  const [savedDetails, setSavedDetails] = useState<StopDetails>({ name, plannedTime, note });
  const schema = createStopDetailsSchema(useValidationMessages());
  const { control, handleSubmit } = useForm({ defaultValues: savedDetails, resolver: zodResolver(schema) });
  const saveMutation = useMutation({
    async mutationFn(details: StopDetails): Promise<TripStop> {
      const changes = getChangedFields(savedDetails, details);
      if (Object.keys(changes).length === 0) return stop;
      await trips.editOrRestoreTrip(trip, (latestTrip) => updateStop(restoreStop(latestTrip, stop), stop.id, changes));
      setSavedDetails(details);
      return { ...stop, ...changes };
    },
  });

  function saveStop(onSaved?: (savedStop: TripStop) => void): void {
    void handleSubmit((details) => saveMutation.mutate(details, { onSuccess: onSaved }))();
  }

  // The system can end the process in the background, for example while the user copies a booking number.
  const handleAppStateChange = useEffectEvent((isActive: boolean) => {
    if (!isActive) saveStop();
  });
  useEffect(() => adapters.appState.subscribe((isActive) => handleAppStateChange(isActive)), [adapters]);

  return { control, hasSaveFailed: saveMutation.isError, saveStop };
}

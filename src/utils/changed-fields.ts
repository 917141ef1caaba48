/** A form saves only these, so that it does not revert other fields that a sync changed while it was open. */
export function getChangedFields<Values extends object>(initialValues: Values, values: Values): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const key in values) {
    if (values[key] !== initialValues[key]) changedFields[key] = values[key];
  }
  return changedFields;
}

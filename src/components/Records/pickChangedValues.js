/** Omits untouched fields, so a save keeps what a sale or a sync changed while the form was open. */
export function pickChangedValues(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== initialValues[field],
    ),
  );
}

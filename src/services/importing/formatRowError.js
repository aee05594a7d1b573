/** Returns the user's text for an element of an import's `errors`. */
export function formatRowError(t, {code, details}) {
  return t(`importing.rowErrors.${code}`, {
    ...details,
    field: details.field ? t(`importing.fields.${details.field}`) : '',
  });
}

// PLACEHOLDER
export function CustomerPickerDialog() {
  return null;
}

// PLACEHOLDER
export function ProductPickerDialog() {
  return null;
}

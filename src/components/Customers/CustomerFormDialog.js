// PLACEHOLDER
export function CustomerFormDialog() {
  return null;
}

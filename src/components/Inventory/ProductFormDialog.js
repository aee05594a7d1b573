// PLACEHOLDER
export function ProductFormDialog() {
  return null;
}

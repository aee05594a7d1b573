// PLACEHOLDER
export function SuppliersScreen() {
  return null;
}

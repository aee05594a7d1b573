// PLACEHOLDER
export function CustomersScreen() {
  return null;
}

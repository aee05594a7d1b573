// PLACEHOLDER
export function OrdersScreen() {
  return null;
}

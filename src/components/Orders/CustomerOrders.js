// PLACEHOLDER
export function CustomerOrders() {
  return null;
}

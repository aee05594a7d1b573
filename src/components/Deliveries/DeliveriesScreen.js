// PLACEHOLDER
export function DeliveriesScreen() {
  return null;
}

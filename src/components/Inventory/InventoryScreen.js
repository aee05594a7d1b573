// PLACEHOLDER
export function InventoryScreen() {
  return null;
}

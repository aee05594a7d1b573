// PLACEHOLDER
export function createInventoryService() {
  return {};
}

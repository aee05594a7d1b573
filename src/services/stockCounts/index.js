// PLACEHOLDER
export function createStockCountsService() {
  return {};
}

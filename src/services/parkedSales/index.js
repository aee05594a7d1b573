// PLACEHOLDER
export function createParkedSalesService() {
  return {};
}

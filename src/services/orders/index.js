// PLACEHOLDER
export function createOrdersService() {
  return {};
}

// PLACEHOLDER
export function createDeliveriesService() {
  return {};
}
